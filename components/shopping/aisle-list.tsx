import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { ShoppingRowItem } from '@/components/shopping/shopping-row-item';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Aisle } from '@/lib/api/generated';
import { groupByAisle, type AisleSection, type ShoppingRow } from '@/lib/shopping/merging';

const AISLE_ICONS: Record<Aisle, IconName> = {
  other: 'create-outline',
  produce: 'leaf-outline',
  fishAndMeat: 'fish-outline',
  dairyAndEggs: 'egg-outline',
  chilled: 'thermometer-outline',
  bakery: 'storefront-outline',
  grains: 'restaurant-outline',
  tinsAndJars: 'server-outline',
  nutsAndSeeds: 'flower-outline',
  cupboard: 'file-tray-stacked-outline',
  spices: 'flame-outline',
  frozen: 'snow-outline',
};

function EmptyList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openMenu(): void {
    navigation.popTo('Tabs', {
      screen: 'Nutrition',
      params: { screen: 'MealPlan', initial: false },
    });
  }

  return (
    <StateMessage
      icon="basket-outline"
      title={t('shopping.emptyTitle')}
      message={t('shopping.emptyMessage')}
      action={{ label: t('shopping.openMenu'), onPress: openMenu }}
    />
  );
}

export type AisleListRef = SectionList<ShoppingRow, AisleSection>;

type Props = { rows: ShoppingRow[]; isEditing: boolean; ref: Ref<AisleListRef> };

export function AisleList({ rows, isEditing, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnInset } = useLayout();
  return (
    <SectionList
      ref={ref}
      sections={groupByAisle(rows).map((section) => ({ ...section, key: section.aisle }))}
      renderSectionHeader={({ section: { aisle } }) => (
        <Row gap="gapInline" style={styles.aisleHeader}>
          <Icon name={AISLE_ICONS[aisle]} size={20} color="brandText" />
          <Text role="heading" variant="header" style={styles.aisleTitle}>
            {t(`shopping.aisles.${aisle}`)}
          </Text>
        </Row>
      )}
      renderItem={({ item: row, index, section: { data } }) => (
        <View
          style={[styles.cell, index === 0 && styles.first, row === data.at(-1) && styles.last]}
        >
          <ShoppingRowItem row={row} isEditing={isEditing} />
        </View>
      )}
      ListHeaderComponent={SyncBanner}
      ListEmptyComponent={EmptyList}
      refreshControl={<SyncRefreshControl />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: columnInset }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingBottom: spacing.gapSection },
  aisleHeader: { paddingTop: spacing.gapStack, paddingBottom: spacing.gapInline },
  aisleTitle: { flex: 1 },
  cell: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: colors.divider },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.gapInline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
