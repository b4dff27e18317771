import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { getInitials } from '@/lib/profile/initials';

export function InitialsAvatar({ name, size }: { name: string; size: number }): ReactNode {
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
        <Text
          variant={size > sizes.buttonLarge ? 'title' : 'label'}
          color="textOnBrand"
          allowFontScaling={false}
        >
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
