import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useQueueOperation } from '@/hooks/use-account';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/lib/profile/validation';

type Props = { displayName: string; onClose: () => void };

export function NameDialog({ displayName, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const queueOperation = useQueueOperation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });

  const saveName = handleSubmit((changes) => {
    queueOperation({ type: 'updateProfile', changes });
    onClose();
  });

  return (
    <Dialog title={t('profile.name.title')} onDismiss={onClose}>
      <TextField
        label={t('profile.name.label')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void saveName()}
        error={fieldState.error && t('profile.name.tooLong', { max: MAX_DISPLAY_NAME_LENGTH })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
      />
      <Column gap="gapInline">
        <Button label={t('common.save')} onPress={() => void saveName()} />
        <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
