import type { ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { fontFamilies, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.brandText,
      error: colors.statusErrorText,
      background: colors.cardBackground,
      outline: colors.outline,
      onSurface: colors.textStrong,
      onSurfaceVariant: colors.textSubtle,
      backdrop: colors.sheetScrim,
    },
  };
}

export function ThemeProvider({
  theme,
  children,
}: {
  theme: Theme;
  children: ReactNode;
}): ReactNode {
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
