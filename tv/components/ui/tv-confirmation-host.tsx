import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { answerConfirmation, useConfirmation } from '@/lib/feedback/confirmation';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { TvButton } from '@/tv/components/ui/tv-button';
import { tvSizes } from '@/tv/constants';

const CANCEL_FOCUS_KEY = 'confirmation-cancel';

/** Shows the dialog that `requestConfirmation` asks for. */
export function TvConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmation((state) => state.pending);
  if (!pending) return null;
  return (
    <FocusScope
      isDialog
      initialFocusKey={pending.isDestructive ? CANCEL_FOCUS_KEY : undefined}
      keyHandlers={{ back: () => answerConfirmation(false) }}
      style={styles.scrim}
    >
      <Column role="dialog" aria-modal aria-label={pending.title} style={styles.dialog}>
        <Text role="heading" variant="tvSection">
          {pending.title}
        </Text>
        <Text variant="tvBody">{pending.message}</Text>
        <Row gap="gapSection" style={styles.actions}>
          <TvButton label={pending.confirmLabel} onPress={() => answerConfirmation(true)} />
          <TvButton
            focusKey={CANCEL_FOCUS_KEY}
            label={pending.cancelLabel ?? t('common.cancel')}
            onPress={() => answerConfirmation(false)}
          />
        </Row>
      </Column>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkTheme.colors.scrimStrong,
  },
  dialog: {
    width: tvSizes.textMaxWidth,
    gap: spacing.insetCard,
    padding: tvSizes.overlayInset,
    borderWidth: 2,
    borderColor: darkTheme.colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: darkTheme.colors.cardBackground,
  },
  actions: { marginTop: spacing.gapSection },
});
