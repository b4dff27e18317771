import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';

type Props = Pick<ImageProps, 'style' | 'contentPosition'> & {
  /** A URL or a bundled asset. */
  source: string | number;
  /** A bundled asset that is shown if `source` cannot be loaded, for example offline. */
  fallback?: number;
};

/** A decorative image that fills its box. */
export function Artwork({ source, fallback, style, contentPosition }: Props): ReactNode {
  const { colors } = useTheme();
  const [failedSource, setFailedSource] = useState<Props['source']>();
  return (
    <Image
      accessibilityLabel=""
      source={fallback && failedSource === source ? fallback : source}
      recyclingKey={String(source)}
      cachePolicy="memory-disk"
      contentPosition={contentPosition}
      onError={() => setFailedSource(source)}
      style={[{ backgroundColor: colors.controlBackground }, style]}
    />
  );
}
