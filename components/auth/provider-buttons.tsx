import { isAxiosError } from 'axios';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderButton } from '@/components/auth/provider-button';
import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/api/errors';
import { signInWithProvider, type ProviderName } from '@/lib/auth/provider-sign-in';

type Props = {
  /** Resolves to false, and shows why, if the disclaimer is not accepted. */
  confirmDisclaimer: () => Promise<boolean>;
};

export function ProviderButtons({ confirmDisclaimer }: Props): ReactNode {
  const { t } = useTranslation();
  const { identityProvider, reportError } = useServices();
  const [activeName, setActiveName] = useState<ProviderName>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const names: ProviderName[] = identityProvider.isAppleSupported
    ? ['Apple', 'Google']
    : ['Google'];

  function showFailure(name: ProviderName, error: unknown): void {
    if (isAxiosError(error)) return setErrorMessage(getErrorMessage(error));
    reportError(error);
    setErrorMessage(t('profile.providers.failed', { name }));
  }

  async function startSignIn(name: ProviderName): Promise<void> {
    if (!(await confirmDisclaimer())) return;
    setErrorMessage(undefined);
    setActiveName(name);
    await signInWithProvider(name, identityProvider).catch((error) => showFailure(name, error));
    setActiveName(undefined);
  }

  const divider = (
    <Column flex>
      <Divider />
    </Column>
  );
  return (
    <Column gap="gapInline">
      <Row gap="gapStack">
        {divider}
        <Text variant="bodySmall" color="textSubtle">
          {t('profile.providers.divider')}
        </Text>
        {divider}
      </Row>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Row wrap gap="gapStack">
        {names.map((name) => (
          <ProviderButton
            key={name}
            name={name}
            isLoading={name === activeName}
            disabled={activeName !== undefined}
            onPress={() => void startSignIn(name)}
          />
        ))}
      </Row>
    </Column>
  );
}
