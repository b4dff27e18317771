import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Screens that every tab's stack registers, so they keep the tab bar. */
export type DetailRoutes = {
  ClassDetail: { classId: number; sessionId?: string };
  ClassList: { title: string; coachId?: number; publishedAfter?: string };
  Coach: { coachId: number };
  Favourites: undefined;
  Downloads: undefined;
  Programs: undefined;
  ProgramDetail: { programId: number };
  Recipe: { recipeId: number };
  MealPlan: undefined;
  Article: { articleId: number };
  History: undefined;
  Membership: undefined;
  Devices: undefined;
};

export type TabStackRoutes = DetailRoutes & { Home: undefined };

export type TabName = 'Board' | 'Plan' | 'Explore' | 'Nutrition' | 'Profile';

export type TabRoutes = Record<TabName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** Forms and pickers, which cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Questionnaire: undefined;
  Paywall: { isPlanReady: boolean } | undefined;
  EditSchedule: undefined;
  ClassPicker: { sessionId: string };
  ShoppingList: undefined;
  ConnectTv: undefined;
  DeleteAccount: undefined;
};

export type SignInRoutes = {
  Welcome: undefined;
  CheckEmail: { email: string };
};

export type Routes = TabStackRoutes & TabRoutes & RootRoutes & SignInRoutes;

export type ScreenProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;
