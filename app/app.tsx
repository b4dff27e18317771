import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/app/app-providers';
import { SignedInApp } from '@/app/signed-in-app';
import { SignedOutApp } from '@/app/signed-out-app';
import { ErrorBoundary } from '@/components/crashes/error-boundary';
import { useSignInLinks } from '@/hooks/use-sign-in-links';
import { useStartup } from '@/hooks/use-startup';
import { useSession } from '@/lib/auth/session';
import type { Services } from '@/lib/services/services';

void SplashScreen.preventAutoHideAsync();

function SessionSwitch(): ReactNode {
  const account = useSession((session) => session.account);
  useSignInLinks();
  return account ? <SignedInApp key={account.token} account={account} /> : <SignedOutApp />;
}

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);

  useEffect(() => {
    void services.orientationLock.setMode('portrait');
  }, [services]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary>{isReady && <SessionSwitch />}</ErrorBoundary>
    </AppProviders>
  );
}
