import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Portal } from 'react-native-paper';

import { mockSnapshot } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/interactions';
import { createTestServices } from '@/__tests__/support/services';
import { signIn } from '@/__tests__/support/session';
import { AppProviders } from '@/app/app-providers';
import { DownloadsProvider } from '@/components/downloads/downloads-provider';
import { PlayerHost } from '@/components/player/player-host';
import { AccountProvider } from '@/components/sync/account-provider';
import type { Snapshot } from '@/lib/api/generated';
import type { Services } from '@/lib/services/services';
import { selectMemberData } from '@/lib/sync/member-store';

const Stack = createNativeStackNavigator();

/** Screen tests run on fake timers, from 09:00 on Monday 2027-01-11. */
export const TODAY = '2027-01-11';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00`) }));

type Options = { snapshot?: Snapshot; params?: object; services?: Partial<Services> };

/**
 * Renders a signed-in screen with its real hooks and stores. `onNavigate` receives the name and
 * params of each route that it opens. Unmocked writes fail, so they stay in the outbox.
 */
export async function renderScreen(screen: ComponentType<any>, options: Options = {}) {
  const services = createTestServices(options.services);
  const onNavigate = jest.fn();
  mockSnapshot(options.snapshot ?? buildSnapshot());
  const account = await signIn();
  await account.syncLoop.syncNow();

  render(
    <AppProviders services={services}>
      <AccountProvider account={account}>
        <DownloadsProvider>
          <NavigationContainer
            onUnhandledAction={({ type, payload }: any) =>
              onNavigate(payload?.name ?? type, payload?.params)
            }
          >
            <Portal.Host>
              <PlayerHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Subject" component={screen} initialParams={options.params} />
                </Stack.Navigator>
              </PlayerHost>
            </Portal.Host>
          </NavigationContainer>
        </DownloadsProvider>
      </AccountProvider>
    </AppProviders>,
  );
  await advanceTime();
  const getMemberData = () => selectMemberData(account.memberStore.getState());
  return { account, services, onNavigate, getMemberData };
}
