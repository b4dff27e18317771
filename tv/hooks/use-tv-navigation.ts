import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { TvRoutes } from '@/tv/lib/routes';

export function useTvNavigation(): NativeStackNavigationProp<TvRoutes> {
  return useNavigation();
}
