import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { PaywallScreen } from '@/app/billing/paywall-screen';
import { ClassPickerScreen } from '@/app/explore/class-picker-screen';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { ConnectTvScreen } from '@/app/pairing/connect-tv-screen';
import { EditScheduleScreen } from '@/app/plan/edit-schedule-screen';
import { DeleteAccountScreen } from '@/app/profile/delete-account-screen';
import { QuestionnaireScreen } from '@/app/questionnaire/questionnaire-screen';
import { ShoppingListScreen } from '@/app/shopping/shopping-list-screen';
import type { RootRoutes } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
      <Stack.Screen name="ConnectTv" component={ConnectTvScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {/* These are cards, because an iOS modal would cover the player and dialogs. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="EditSchedule" component={EditScheduleScreen} />
        <Stack.Screen name="ClassPicker" component={ClassPickerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
