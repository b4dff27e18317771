import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, type TextVariant } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';
import { getInitials } from '@/lib/profile/initials';

export function MemberAvatar({ size, variant }: { size: number; variant: TextVariant }): ReactNode {
  const initials = useMemberData((data) => getInitials(data.profile.displayName));
  const backgroundColor = darkTheme.colors.brandFill;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      {initials ? (
        <Text variant={variant} color="textOnBrand">
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="textOnBrand" />
      )}
    </Column>
  );
}
