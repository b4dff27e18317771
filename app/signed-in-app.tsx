import { useEffect, type ReactNode } from 'react';

import { DisclaimerScreen } from '@/app/auth/disclaimer-screen';
import { FirstSyncScreen } from '@/app/auth/first-sync-screen';
import { RootNavigator } from '@/app/navigation/root-navigator';
import { ThemedNavigationContainer } from '@/app/navigation/themed-navigation-container';
import { DownloadsProvider } from '@/components/downloads/downloads-provider';
import { PlayerHost } from '@/components/player/player-host';
import { AccountProvider } from '@/components/sync/account-provider';
import { ModalHost } from '@/components/ui/modal-host';
import { useMemberData, useMemberState, useQueueOperation } from '@/hooks/use-account';
import { usePlanAdvancement } from '@/hooks/use-plan-advancement';
import { usePurchaseRecovery } from '@/hooks/use-purchase-recovery';
import { useReminderScheduling } from '@/hooks/use-class-reminders';
import { useRevocationCleanup } from '@/hooks/use-revocation-cleanup';
import type { Account } from '@/lib/auth/session';
import { usePreferences } from '@/lib/preferences/preferences-store';

const NEW_USER_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Questionnaire' }] };

/** A separate component, so that the state which these hooks read re-renders no screen. */
function BackgroundTasks(): null {
  usePlanAdvancement();
  usePurchaseRecovery();
  useReminderScheduling();
  return null;
}

function LoadedApp(): ReactNode {
  const isNewUser = useMemberData((data) => data.profile.goal === null);
  const hasAcceptedDisclaimer = useMemberData((data) => data.profile.disclaimerAcceptedAt !== null);
  const disclaimerAcceptedAt = usePreferences((preferences) => preferences.disclaimerAcceptedAt);
  const queueOperation = useQueueOperation();

  useEffect(() => {
    if (disclaimerAcceptedAt === null) return;
    if (!hasAcceptedDisclaimer) {
      queueOperation({ type: 'updateProfile', changes: { disclaimerAcceptedAt } });
    }
    usePreferences.setState({ disclaimerAcceptedAt: null });
  }, [disclaimerAcceptedAt, hasAcceptedDisclaimer, queueOperation]);

  if (!hasAcceptedDisclaimer && disclaimerAcceptedAt === null) return <DisclaimerScreen />;
  return (
    <ThemedNavigationContainer initialState={isNewUser ? NEW_USER_STATE : undefined}>
      <ModalHost>
        <PlayerHost>
          <RootNavigator />
        </PlayerHost>
      </ModalHost>
      <BackgroundTasks />
    </ThemedNavigationContainer>
  );
}

function SnapshotSwitch(): ReactNode {
  const hasSnapshot = useMemberState((state) => state.snapshot !== null);
  useRevocationCleanup();
  if (!hasSnapshot) return <FirstSyncScreen />;
  return (
    <DownloadsProvider>
      <LoadedApp />
    </DownloadsProvider>
  );
}

export function SignedInApp({ account }: { account: Account }): ReactNode {
  return (
    <AccountProvider account={account}>
      <SnapshotSwitch />
    </AccountProvider>
  );
}
