import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { size?: number; color?: ColorName };

export function Logo({ size = 28, color = 'brandFill' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="20 17 66 66" fill={colors[color]}>
      <Path d="M25 30C36 17 60 15 69 28c7 11 2 24-9 30 6 8 13 16 21 22-13 1-24-7-32-17-9 3-16 9-23 17-1-14 8-25 22-29 10-3 15-10 11-17-5-8-20-9-34-4z" />
      <Circle cx={44} cy={39.5} r={7} />
    </Svg>
  );
}
