import { useMemberData } from '@/hooks/use-account';

/** Returns an empty string if `displayName` is empty. */
export function useFirstName(): string {
  return useMemberData((data) => data.profile.displayName.split(' ')[0] ?? '');
}
