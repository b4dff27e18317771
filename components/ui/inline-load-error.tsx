import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { getErrorMessage } from '@/lib/api/errors';

type Props = { error: unknown; onRetry: () => unknown };

/** Replaces the part of a screen that failed to load, while the rest stays usable. */
export function InlineLoadError({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="gapInline">
      <Banner tone="warning" message={getErrorMessage(error)} />
      <Button
        variant="tonal"
        size="small"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => void onRetry()}
      />
    </Column>
  );
}
