import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, type TextVariant } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { getInitials } from '@/lib/profile/initials';

type Props = { name: string; size: number; variant: TextVariant };

export function InitialsAvatar({ name, size, variant }: Props): ReactNode {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.avatar, { width: size, height: size }]}
    >
      {initials ? (
        <Text variant={variant} color="textOnBrand" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="textOnBrand" />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { borderRadius: radii.pill, backgroundColor: colors.brandFill },
}));
