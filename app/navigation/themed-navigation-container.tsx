import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';

type Props = { initialState?: InitialState; children: ReactNode };

export function ThemedNavigationContainer({ initialState, children }: Props): ReactNode {
  const { isDark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.brandText,
      background: colors.screenBackground,
      card: colors.screenBackground,
      text: colors.textStrong,
      border: colors.divider,
      notification: colors.brandFill,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
