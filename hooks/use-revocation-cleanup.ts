import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/lib/auth/session';
import { removeRemindersAndFiles } from '@/lib/profile/sign-out';

/** Cleans up when the signed-in app unmounts because the server ended the session. */
export function useRevocationCleanup(): void {
  const { userId } = useAccount();
  const services = useServices();
  useEffect(
    () => () => {
      if (useSession.getState().wasRevoked) void removeRemindersAndFiles(userId, services);
    },
    [userId, services],
  );
}
