import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/ui/logo';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { tvSizes } from '@/tv/constants';

const LOGO_SIZE = 52;

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="gapStack" style={{ height: tvSizes.topBar }}>
      <Logo size={LOGO_SIZE} color="miniPlayerProgress" />
      <Text variant="tvSection">{t('common.appName')}</Text>
    </Row>
  );
}
