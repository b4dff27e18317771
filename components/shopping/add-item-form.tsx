import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { FieldError } from '@/components/ui/text-field';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import { useShoppingEditor } from '@/hooks/use-shopping-list';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { buildManualItem } from '@/lib/shopping/items';
import { manualItemSchema, MAX_ITEM_NAME_LENGTH } from '@/lib/shopping/validation';

export function AddItemForm({ onAdded }: { onAdded: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const navigation = useAppNavigation();
  const { addItems } = useShoppingEditor();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(manualItemSchema),
    defaultValues: { name: '' },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  usePreventRemove(value.trim() !== '', async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('shopping.discardTitle'),
      message: t('shopping.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const addItem = handleSubmit(({ name }) => {
    if (!addItems([buildManualItem(randomUUID(), name)])) return;
    reset();
    onAdded();
  });

  const errorKey = error?.type === 'too_big' ? 'nameTooLong' : 'nameRequired';
  return (
    <>
      <FieldError message={error && t(`shopping.${errorKey}`, { limit: MAX_ITEM_NAME_LENGTH })} />
      <Row gap="gapInline">
        <TextInput
          aria-label={t('shopping.itemLabel')}
          placeholder={t('shopping.itemLabel')}
          placeholderTextColor={colors.textSubtle}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => void addItem()}
          submitBehavior="submit"
          enterKeyHint="done"
          style={[styles.input, error && styles.invalid]}
        />
        <Button
          label={t('shopping.add')}
          icon={isNarrow ? undefined : 'add'}
          onPress={() => void addItem()}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.buttonLarge,
    paddingHorizontal: spacing.insetCard,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.cardBackground,
    fontFamily: typography.paragraph.fontFamily,
    fontSize: typography.label.fontSize,
    color: colors.textStrong,
    outlineColor: colors.brandText,
  },
  invalid: { borderColor: colors.statusErrorText },
}));
