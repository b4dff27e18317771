import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CodeInput } from '@/components/pairing/code-input';
import { PairingAlert } from '@/components/pairing/pairing-alert';
import { PairingLayout } from '@/components/pairing/pairing-layout';
import { Button } from '@/components/ui/button';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { getErrorMessage, getErrorStatus } from '@/lib/api/errors';
import { approveTvPairingMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getRetryAfterMs } from '@/lib/api/retry-after';
import { formatDuration } from '@/lib/dates/duration';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { hasAmbiguousCharacter, pairingSchema, type PairingValues } from '@/lib/pairing/validation';

export function PairingForm({ onConnected }: { onConnected: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(pairingSchema),
    defaultValues: { code: '' },
  });
  const { errors } = useFormState({ control });
  const [lockedUntil, setLockedUntil] = useState(0);
  const lockSeconds = useRemainingSeconds(lockedUntil);
  const approval = useMutation({
    ...approveTvPairingMutation(),
    onSuccess: onConnected,
    onError: (error) => setLockedUntil(Date.now() + getRetryAfterMs(error)),
  });
  const isLocked = lockSeconds > 0;
  const errorStatus = getErrorStatus(approval.error);

  const submitCode = handleSubmit(async ({ code }: PairingValues) => {
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: t('pairing.confirmTitle'),
      message: t('pairing.confirmMessage', { code }),
      confirmLabel: t('pairing.confirm'),
    });
    if (isConfirmed) approval.mutate({ body: { code } });
  });

  /** Also clears the errors, so that a partly corrected code shows none. */
  function changeCode(code: string): void {
    reset({ code }, { keepFieldsRef: true });
    approval.reset();
  }

  function renderAlert(): ReactNode {
    if (isLocked) {
      return (
        <PairingAlert
          tone="warning"
          title={t('pairing.locked')}
          message={t('pairing.lockedHint')}
        />
      );
    }
    if (errors.code) {
      return <PairingAlert title={t('pairing.incomplete')} message={t('pairing.incompleteHint')} />;
    }
    // A 429 is obsolete once its lock has ended.
    if (!approval.isError || errorStatus === 429) return null;
    if (errorStatus !== 404) {
      return <PairingAlert title={t('pairing.failed')} message={getErrorMessage(approval.error)} />;
    }
    const cause = hasAmbiguousCharacter(approval.variables.body.code) ? 'ambiguous' : 'invalid';
    return <PairingAlert title={t('pairing.invalid')} message={t(`pairing.${cause}Hint`)} />;
  }

  return (
    <PairingLayout
      title={t('pairing.headline')}
      message={t('pairing.instructions')}
      alert={renderAlert()}
      footer={
        <Button
          label={
            isLocked
              ? t('pairing.retryIn', { time: formatDuration(lockSeconds) })
              : t('pairing.title')
          }
          icon={isLocked ? 'lock-closed' : undefined}
          disabled={isLocked}
          isLoading={approval.isPending}
          onPress={() => void submitCode()}
        />
      }
    >
      <Controller
        control={control}
        name="code"
        render={({ field: { ref, value }, fieldState: { invalid } }) => (
          <CodeInput
            ref={ref}
            value={value}
            isInvalid={invalid || errorStatus === 404}
            isDisabled={isLocked || approval.isPending}
            onChange={changeCode}
            onSubmit={() => void submitCode()}
          />
        )}
      />
    </PairingLayout>
  );
}
