import { memo, type ReactNode, type Ref } from 'react';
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
import { useShoppingRows } from '@/hooks/use-shopping-list';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Aisle } from '@/lib/api/generated';
import { isDeepEqual } from '@/lib/collections';
import { groupByAisle } from '@/lib/shopping/merging';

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

/** `data` holds the keys of the aisle's rows. */
type Section = { key: Aisle; data: string[] };

export type AisleListRef = SectionList<string, Section>;

type Props = { isEditing: boolean; ref: Ref<AisleListRef> };

function SectionedRows({ sections, isEditing, ref }: Props & { sections: Section[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnInset } = useLayout();
  return (
    <SectionList
      ref={ref}
      sections={sections}
      keyExtractor={(rowKey) => rowKey}
      renderSectionHeader={({ section: { key: aisle } }) => (
        <Row gap="gapInline" style={styles.aisleHeader}>
          <Icon name={AISLE_ICONS[aisle]} size={20} color="brandText" />
          <Text role="heading" variant="header" style={styles.aisleTitle}>
            {t(`shopping.aisles.${aisle}`)}
          </Text>
        </Row>
      )}
      renderItem={({ item: rowKey, index, section: { data } }) => (
        <View
          style={[styles.cell, index === 0 && styles.first, rowKey === data.at(-1) && styles.last]}
        >
          <ShoppingRowItem rowKey={rowKey} isEditing={isEditing} />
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

// Checking a row changes no key, so it re-renders that row and not the list.
const MemoizedSectionedRows = memo(SectionedRows, isDeepEqual);

export function AisleList(props: Props): ReactNode {
  const sections = groupByAisle(useShoppingRows().rows).map(({ aisle, data }) => ({
    key: aisle,
    data: data.map((row) => row.key),
  }));
  return <MemoizedSectionedRows {...props} sections={sections} />;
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
