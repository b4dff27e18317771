import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardScreen } from '@/app/board/board-screen';
import { ExploreScreen } from '@/app/explore/explore-screen';
import { TabStack } from '@/app/navigation/tab-stack';
import { NutritionScreen } from '@/app/nutrition/nutrition-screen';
import { PlanScreen } from '@/app/plan/plan-screen';
import { ProfileScreen } from '@/app/profile/profile-screen';
import { Icon, type IconName } from '@/components/ui/icon';
import { sizes, typography } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { TabName, TabRoutes } from '@/lib/navigation/routes';

const TABS = [
  { name: 'Board', icon: 'grid', homeScreen: BoardScreen },
  { name: 'Plan', icon: 'calendar', homeScreen: PlanScreen },
  { name: 'Explore', icon: 'compass', homeScreen: ExploreScreen },
  { name: 'Nutrition', icon: 'nutrition', homeScreen: NutritionScreen },
  { name: 'Profile', icon: 'person', homeScreen: ProfileScreen },
] as const satisfies { name: TabName; icon: IconName; homeScreen: ComponentType }[];

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isWide, columnInset } = useLayout();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: isWide ? typography.labelMedium : typography.labelSmall,
        tabBarStyle: { height: sizes.tabBar + bottom, paddingHorizontal: isWide ? columnInset : 0 },
      }}
    >
      {TABS.map(({ name, icon, homeScreen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'brandText' : 'textSubtle'}
              />
            ),
          }}
        >
          {() => <TabStack homeScreen={homeScreen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
