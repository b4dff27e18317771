import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SplitScreen } from '@/tv/components/ui/split-screen';
import { TvButton } from '@/tv/components/ui/tv-button';
import { exitApp } from '@/tv/lib/platform';

export function RevokedScreen({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SplitScreen title={t('tv.revoked.title')} onBack={exitApp}>
      <Text variant="tvStep">{t('tv.revoked.message')}</Text>
      <Row>
        <TvButton label={t('tv.revoked.action')} onPress={onSignIn} />
      </Row>
    </SplitScreen>
  );
}
