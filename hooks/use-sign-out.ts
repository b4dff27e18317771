import { endSession } from '@/lib/auth/session';

// PLACEHOLDER. Must work before the first snapshot, outside any navigator and DownloadsProvider.
export function useSignOut(): () => Promise<void> {
  return endSession;
}
