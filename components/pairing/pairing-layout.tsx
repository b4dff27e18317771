import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { TvIllustration } from '@/components/pairing/tv-illustration';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useKeyboardScroll } from '@/hooks/use-keyboard-scroll';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  title: string;
  message: string;
  footer: ReactNode;
  isConnected?: boolean;
  /** Shown under `children`, and scrolled into view. */
  alert?: ReactNode;
  children?: ReactNode;
};

export function PairingLayout({
  title,
  message,
  footer,
  isConnected,
  alert,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isWide } = useLayout();
  const { ref: scrollRef, onLayout: scrollAboveKeyboard } = useKeyboardScroll();

  function scrollToForm(): void {
    if (alert) scrollRef.current?.scrollToEnd();
    else scrollAboveKeyboard();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('pairing.title')} left={<BackButton />} />}
      footer={footer}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
        contentContainerStyle={[styles.content, isWide && styles.centered]}
      >
        <Column gap="insetCard" style={styles.column}>
          <TvIllustration isConnected={isConnected} />
          <Column gap="gapInline" style={styles.texts}>
            <Text role="heading" variant={isNarrow ? 'title' : 'headline'} isCentered>
              {title}
            </Text>
            <Text isCentered>{message}</Text>
          </Column>
          {children}
          {alert}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.insetScreen,
    paddingVertical: spacing.insetCard,
  },
  centered: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: sizes.dialogMaxWidth },
  texts: { paddingVertical: spacing.gapInline },
});
