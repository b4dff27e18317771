import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeTile } from '@/components/nutrition/recipe-tile';
import { ShoppingListCard } from '@/components/shopping/shopping-list-link';
import { Card } from '@/components/ui/card';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { IconTile, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import { useMenus } from '@/hooks/use-menus';
import { useCurrentHour, useToday } from '@/hooks/use-today';
import { addDaysToKey, type DateKey } from '@/lib/dates/date-key';
import { listUpcomingMeals, type MenuMeal } from '@/lib/nutrition/menu';

const MAX_MEAL_COUNT = 6;
const TILE_WIDTH = 208;
const TILE_HEIGHT = 218;

function MealTile({ meal, today }: { meal: MenuMeal; today: DateKey }): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const { date, slot, recipe } = meal;

  function formatDay(): string {
    if (date === today) return t(slot === 'dinner' ? 'nutrition.menu.tonight' : 'common.today');
    return date === addDaysToKey(today, 1)
      ? t('common.tomorrow')
      : formatDateLabel(date, 'weekday');
  }

  const energy = t('nutrition.kcal', { count: recipe.kcal });
  return (
    <RecipeTile recipe={recipe} style={styles.tile}>
      <Text variant="bodySmall" color="textSubtle">
        {[formatDay(), t(`nutrition.slots.${slot}`), energy].join(' · ')}
      </Text>
    </RecipeTile>
  );
}

type NoticeProps = { icon: IconName; title: string; subtitle: string; onPress: () => void };

function MenuNotice({ icon, ...props }: NoticeProps): ReactNode {
  return (
    <Card>
      <ListRow {...props} leading={<IconTile name={icon} />} />
    </Card>
  );
}

function UpcomingMeals(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const today = useToday();
  const hour = useCurrentHour();
  const { menus, error, refetch } = useMenus();
  const meals = menus?.offlinePlans.flatMap((plan) => listUpcomingMeals(plan, today, hour));

  if (!isEntitled) {
    return (
      <MenuNotice
        icon="lock-closed-outline"
        title={t('nutrition.menu.lockedTitle')}
        subtitle={t('nutrition.menu.lockedHint')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (error && !meals?.length) {
    return (
      <MenuNotice
        icon="refresh"
        title={t('nutrition.menu.loadError')}
        subtitle={t('common.tryAgain')}
        onPress={() => void refetch()}
      />
    );
  }
  if (meals?.length === 0) {
    return (
      <MenuNotice
        icon="restaurant-outline"
        title={t('nutrition.menu.noMoreMeals')}
        subtitle={t('nutrition.menu.noMoreMealsHint')}
        onPress={() => navigation.navigate('MealPlan')}
      />
    );
  }
  return (
    <HorizontalScroll>
      {meals ? (
        meals
          .slice(0, MAX_MEAL_COUNT)
          .map((meal) => <MealTile key={`${meal.date}:${meal.slot}`} meal={meal} today={today} />)
      ) : (
        <SkeletonGroup style={styles.skeletonRow}>
          <Skeleton style={styles.skeletonTile} />
          <Skeleton style={styles.skeletonTile} />
        </SkeletonGroup>
      )}
    </HorizontalScroll>
  );
}

export function BoardMenuSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('nutrition.menu.open'),
    onPress: () => navigation.navigate('MealPlan'),
  };
  return (
    <Column>
      <SectionHeader title={t('nutrition.menu.title')} action={action} />
      <Column gap="gapStack">
        <UpcomingMeals />
        <ShoppingListCard />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  skeletonRow: { flexDirection: 'row' },
  skeletonTile: { width: TILE_WIDTH, height: TILE_HEIGHT },
});
