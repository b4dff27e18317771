import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/lib/navigation/routes';

/** Returns the screen's navigation object. Actions bubble to the navigator that has the route. */
export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
