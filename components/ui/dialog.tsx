import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useModalPresence } from '@/hooks/use-modal-presence';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/** A centred dialog that is open while it is mounted. It moves clear of the keyboard. */
export function Dialog({ title, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  // On iOS, Paper applies `maxWidth` to an inner view, so the width is computed instead.
  const width = Math.min(useLayout().width - 2 * spacing.insetScreen, sizes.dialogMaxWidth);
  useModalPresence();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.visibleArea}>
          <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="sectionTitle">
                {title}
              </Text>
              {children}
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  visibleArea: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    maxHeight: '100%',
    marginVertical: spacing.gapStack,
    borderRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  content: {
    gap: spacing.gapStack,
    paddingHorizontal: spacing.gapSection,
    paddingBottom: spacing.gapSection,
  },
}));
