import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MOUTHS = {
  1: { path: 'M8.2 17a4 4 0 0 1 7.6 0z', isOpen: true },
  2: { path: 'M8.2 16.6a4.8 4.8 0 0 1 7.6 0', isOpen: false },
  3: { path: 'M8.8 15.4h6.4', isOpen: false },
  4: { path: 'M8 14.4a4.8 4.8 0 0 0 8 0', isOpen: false },
  5: { path: 'M7.6 13.8a4.6 4.6 0 0 0 8.8 0z', isOpen: true },
};

type Props = { score: keyof typeof MOUTHS; color: ColorName };

export function MoodFace({ score, color }: Props): ReactNode {
  const stroke = useTheme().colors[color];
  const { path, isOpen } = MOUTHS[score];
  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={9} fill="none" stroke={stroke} strokeWidth={1.7} />
      <Circle cx={8.8} cy={9.8} r={1.3} fill={stroke} />
      <Circle cx={15.2} cy={9.8} r={1.3} fill={stroke} />
      <Path
        d={path}
        fill={isOpen ? stroke : 'none'}
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
