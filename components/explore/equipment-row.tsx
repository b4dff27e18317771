import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Equipment } from '@/lib/api/generated';

export function EquipmentRow({ equipment }: { equipment: Equipment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible gap="gapStack" style={styles.row}>
      <Text variant="labelMedium">{t('explore.equipment')}</Text>
      <Row flex wrap justify="flex-end" gap="gapTight">
        {equipment.map((name) => (
          <Tag key={name} label={t(`classes.equipment.${name}`)} />
        ))}
        {equipment.length === 0 && <Tag label={t('classes.equipment.none')} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.insetCard, paddingVertical: spacing.gapStack },
});
