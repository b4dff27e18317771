import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import type { Checkout } from '@/hooks/use-checkout';
import { useServices } from '@/hooks/use-services';
import { openExternalUrl } from '@/lib/navigation/external-links';

export function StoreLinks({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  return (
    <Row wrap justify="space-evenly" style={styles.links}>
      <TextButton
        label={t(checkout.activeAction === 'restore' ? 'billing.restoring' : 'billing.restore')}
        disabled={checkout.activeAction !== null}
        onPress={checkout.restorePurchases}
      />
      {(['terms', 'privacy'] as const).map((page) => (
        <TextButton
          key={page}
          role="link"
          color="textSubtle"
          label={t(`billing.links.${page}`)}
          onPress={() => openExternalUrl(legalUrls[page])}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already provide the vertical space.
  links: { columnGap: spacing.gapInline, marginVertical: -spacing.gapInline },
});
