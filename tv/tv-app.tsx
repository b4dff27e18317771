import type { ReactNode } from 'react';

import { AccountProvider } from '@/components/sync/account-provider';
import { darkTheme } from '@/constants/theme';
import { useStartup } from '@/hooks/use-startup';
import { ThemeContext } from '@/hooks/use-theme';
import { useSession, type SessionServices } from '@/lib/auth/session';
import { ScaledViewport } from '@/tv/components/ui/scaled-viewport';
import { TvConfirmationHost } from '@/tv/components/ui/tv-confirmation-host';
import { TvErrorBoundary } from '@/tv/components/ui/tv-error-boundary';
import { TvToastHost } from '@/tv/components/ui/tv-toast-host';
import { PairingScreen } from '@/tv/screens/pairing-screen';
import { RevokedScreen } from '@/tv/screens/revoked-screen';
import { SignedInApp } from '@/tv/signed-in-app';

// A TV stays in the foreground for hours, so only polling fetches other devices' changes.
const SYNC_INTERVAL_MS = 30_000;

function SessionSwitch({ apiUrl }: { apiUrl: string }): ReactNode {
  const { account, wasRevoked } = useSession();
  if (wasRevoked) {
    return <RevokedScreen onSignIn={() => useSession.setState({ wasRevoked: false })} />;
  }
  if (!account) return <PairingScreen apiUrl={apiUrl} />;
  return (
    <AccountProvider key={account.token} account={account} syncIntervalMs={SYNC_INTERVAL_MS}>
      <SignedInApp />
    </AccountProvider>
  );
}

export function TvApp({ services }: { services: SessionServices }): ReactNode {
  const isReady = useStartup(services);
  return (
    <ThemeContext value={darkTheme}>
      <ScaledViewport>
        <TvErrorBoundary>{isReady && <SessionSwitch apiUrl={services.apiUrl} />}</TvErrorBoundary>
        <TvToastHost />
        <TvConfirmationHost />
      </ScaledViewport>
    </ThemeContext>
  );
}
