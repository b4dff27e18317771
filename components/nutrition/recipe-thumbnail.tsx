import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { aspectRatios } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { RecipePreview } from '@/lib/api/generated';

type Props = { recipe: RecipePreview; style: StyleProp<ViewStyle> };

/** The icon behind the image stays visible if the image cannot be loaded. */
export function RecipeThumbnail({ recipe, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={[styles.frame, style]}>
      <Icon name="restaurant-outline" size={28} color="brandText" />
      <Artwork source={recipe.thumbnailUrl} style={styles.image} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', aspectRatio: aspectRatios.dish, backgroundColor: colors.brandTint },
  image: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.transparent,
  },
}));
