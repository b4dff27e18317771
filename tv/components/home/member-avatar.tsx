import type { ReactNode } from 'react';

import { InitialsAvatar } from '@/components/profile/initials-avatar';
import type { TextVariant } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';

export function MemberAvatar({ size, variant }: { size: number; variant: TextVariant }): ReactNode {
  const name = useMemberData((data) => data.profile.displayName);
  return <InitialsAvatar name={name} size={size} variant={variant} />;
}
