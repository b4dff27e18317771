import { useMemberData } from '@/hooks/use-account';

/** Returns an empty string if she has not set a name. */
export function useFirstName(): string {
  return useMemberData((data) => data.profile.displayName.split(' ')[0] ?? '');
}
