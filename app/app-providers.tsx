import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { ToastHost } from '@/components/ui/toast-host';
import { darkTheme, lightTheme } from '@/constants/theme';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/lib/services/services';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.screenBackground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            {/* Without this entry, Android's bar would stay hidden after the player unmounts. */}
            <NavigationBar style="auto" hidden={false} />
            {children}
            <ToastHost />
            <ConfirmationHost />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
