import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Discipline } from '@/lib/api/generated';

type Props = { discipline: Discipline; size?: number };

export function DisciplineDot({ discipline, size = 8 }: Props): ReactNode {
  const backgroundColor = useTheme().disciplines[discipline].dot;
  return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }} />;
}
