import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/logo';
import { Spinner } from '@/components/ui/spinner';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** The frame of a screen that is shown outside any navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

export function LoadingScreen({ message }: { message: string }): ReactNode {
  return (
    <StandaloneScreen>
      <Column align="center" gap="gapSection">
        <Logo size={88} />
        <Text isCentered>{message}</Text>
        <Spinner />
      </Column>
    </StandaloneScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.insetScreen },
}));
