import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useTheme } from '@/hooks/use-theme';

/** Pull to synchronize. On Android the scroll view passes itself in `props` as the children. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { colors } = useTheme();
  const sync = useMutation({ mutationFn: useAccount().syncLoop.syncNow });
  return (
    <RefreshControl
      {...props}
      refreshing={sync.isPending}
      onRefresh={() => sync.mutate()}
      tintColor={colors.brandText}
      colors={[colors.brandFill]}
    />
  );
}
