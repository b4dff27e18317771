import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { answerConfirmation, useConfirmation } from '@/lib/feedback/confirmation';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmation((state) => state.pending);
  if (!pending) return null;
  return (
    <Dialog title={pending.title} onDismiss={() => answerConfirmation(false)}>
      <Text>{pending.message}</Text>
      <Column gap="gapInline">
        <Button
          label={pending.confirmLabel}
          variant={pending.isDestructive ? 'destructive' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={pending.cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => answerConfirmation(false)}
        />
      </Column>
    </Dialog>
  );
}
