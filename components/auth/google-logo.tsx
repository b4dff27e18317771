import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

// Google's branding fixes these colours in both themes.
const SEGMENTS = [
  { fill: '#EA4335', d: 'M40.1 6.2A24 24 0 0 0 2.6 13.1l8.5 4.3a14.5 14.5 0 0 1 22.6-4.2z' },
  { fill: '#FBBC05', d: 'M2.6 13.1a24 24 0 0 0 0 21.8l8.5-4.3a14.5 14.5 0 0 1 0-13.2z' },
  { fill: '#34A853', d: 'M2.6 34.9a24 24 0 0 0 37.5 6.9l-6.4-7a14.5 14.5 0 0 1-22.6-4.2z' },
  {
    fill: '#4285F4',
    d: 'M24 19.5h23.6a24 24 0 0 1-7.5 22.3l-6.4-7a14.5 14.5 0 0 0 4-6.1H24z',
  },
];

export function GoogleLogo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {SEGMENTS.map((segment) => (
        <Path key={segment.fill} {...segment} />
      ))}
    </Svg>
  );
}
