import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { darkTheme } from '@/constants/theme';
import { useMemberState } from '@/hooks/use-account';
import type { TvRoutes } from '@/tv/lib/routes';
import { ClassDetailScreen } from '@/tv/screens/class-detail-screen';
import { FirstSyncScreen } from '@/tv/screens/first-sync-screen';
import { HomeScreen } from '@/tv/screens/home-screen';
import { PlayerScreen } from '@/tv/screens/player-screen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkTheme.colors.screenBackground },
};

const Stack = createNativeStackNavigator<TvRoutes>();

function TvNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedInApp(): ReactNode {
  const hasSnapshot = useMemberState((state) => state.snapshot !== null);
  return hasSnapshot ? <TvNavigator /> : <FirstSyncScreen />;
}
