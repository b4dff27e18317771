import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProviderButtons } from '@/components/auth/provider-buttons';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FieldError, TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { getErrorMessage, getErrorStatus } from '@/lib/api/errors';
import { recordDisclaimerAcceptance } from '@/lib/auth/disclaimer';
import { sendEmailLink } from '@/lib/auth/email-link';
import { signInSchema, type SignInValues } from '@/lib/auth/validation';

export function SignInForm({ onLinkSent }: { onLinkSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { control, handleSubmit, setError, setValue, trigger } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { isDisclaimerAccepted: false, email: '' },
  });
  const { errors, isSubmitting } = useFormState({ control });

  const submitEmail = handleSubmit(async ({ email }: SignInValues) => {
    try {
      await sendEmailLink(email);
      recordDisclaimerAcceptance();
      onLinkSent(email);
    } catch (error) {
      setError(getErrorStatus(error) === 422 ? 'email' : 'root', {
        message: getErrorMessage(error),
      });
    }
  });

  async function confirmDisclaimer(): Promise<boolean> {
    const isAccepted = await trigger('isDisclaimerAccepted');
    if (isAccepted) recordDisclaimerAcceptance();
    return isAccepted;
  }

  return (
    <Column gap="gapInline">
      <Controller
        control={control}
        name="isDisclaimerAccepted"
        render={({ field: { name, value }, fieldState: { invalid } }) => (
          <Touchable
            role="checkbox"
            aria-checked={value}
            onPress={() => setValue(name, !value, { shouldValidate: invalid })}
            style={styles.disclaimer}
          >
            <SelectionIndicator shape="checkbox" isSelected={value} isInvalid={invalid} />
            <Text variant="bodySmall" style={styles.disclaimerText}>
              <Text variant="bodySmallStrong">{t('auth.understand')}</Text>
              {` ${t('auth.understandDetail')}`}
            </Text>
          </Touchable>
        )}
      />
      <FieldError message={errors.isDisclaimerAccepted && t('auth.disclaimerRequired')} />
      <Controller
        control={control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label={t('auth.email')}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={() => void submitEmail()}
            error={error && t('auth.emailInvalid')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      {errors.root && <Banner tone="error" message={errors.root.message} />}
      <Button
        label={t('auth.sendLink')}
        icon={isNarrow ? undefined : 'mail-outline'}
        isLoading={isSubmitting}
        onPress={() => void submitEmail()}
      />
      <ProviderButtons confirmDisclaimer={confirmDisclaimer} />
    </Column>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: spacing.gapStack, paddingVertical: spacing.gapTight },
  disclaimerText: { flex: 1 },
});
