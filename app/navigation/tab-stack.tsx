import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { MembershipScreen } from '@/app/billing/membership-screen';
import { DownloadsScreen } from '@/app/downloads/downloads-screen';
import { ClassDetailScreen } from '@/app/explore/class-detail-screen';
import { ClassListScreen } from '@/app/explore/class-list-screen';
import { CoachScreen } from '@/app/explore/coach-screen';
import { FavouritesScreen } from '@/app/explore/favourites-screen';
import { HistoryScreen } from '@/app/history/history-screen';
import { ArticleScreen } from '@/app/nutrition/article-screen';
import { MealPlanScreen } from '@/app/nutrition/meal-plan-screen';
import { RecipeScreen } from '@/app/nutrition/recipe-screen';
import { DevicesScreen } from '@/app/profile/devices-screen';
import { ProgramDetailScreen } from '@/app/programs/program-detail-screen';
import { ProgramsScreen } from '@/app/programs/programs-screen';
import type { TabStackRoutes } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<TabStackRoutes>();

/** One tab's stack. Every tab has all detail screens, so going back never switches tabs. */
export function TabStack({ homeScreen }: { homeScreen: ComponentType }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={homeScreen} />
      <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
      <Stack.Screen name="ClassList" component={ClassListScreen} />
      <Stack.Screen name="Coach" component={CoachScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="Programs" component={ProgramsScreen} />
      <Stack.Screen name="ProgramDetail" component={ProgramDetailScreen} />
      <Stack.Screen name="Recipe" component={RecipeScreen} />
      <Stack.Screen name="MealPlan" component={MealPlanScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Membership" component={MembershipScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
    </Stack.Navigator>
  );
}
