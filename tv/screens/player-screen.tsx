import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { TvPlayer } from '@/tv/components/player/tv-player';
import { LoadingScreen } from '@/tv/components/ui/loading-screen';
import type { TvScreenProps } from '@/tv/lib/routes';
import { MembershipScreen } from '@/tv/screens/membership-screen';

/** Synchronizes first, so that the saved position and the entitlement are current. */
export function PlayerScreen({ route, navigation }: TvScreenProps<'Player'>): ReactNode {
  const request = route.params;
  const isEntitled = useIsEntitled();
  const { mutate: startSync, status } = useMutation({ mutationFn: useAccount().syncLoop.syncNow });
  const isSyncSettled = status === 'success' || status === 'error';
  useEffect(() => startSync(), [startSync]);

  // A class in progress finishes even if the entitlement ends.
  const [hasStarted, setHasStarted] = useState(request.isPreview === true);
  if (!hasStarted && isSyncSettled && isEntitled) setHasStarted(true);

  if (hasStarted) return <TvPlayer request={request} onClose={navigation.goBack} />;
  if (!isSyncSettled) return <LoadingScreen onBack={navigation.goBack} />;
  return <MembershipScreen onClose={navigation.goBack} />;
}
