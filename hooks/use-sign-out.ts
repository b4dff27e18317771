import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { requestSignOut } from '@/lib/profile/sign-out';

/** Needs no snapshot, navigator or `DownloadsProvider`, so the caller supplies `hasDownloads`. */
export function useSignOut(options?: { hasDownloads: boolean }): () => Promise<void> {
  const account = useAccount();
  const services = useServices();
  return () => requestSignOut(account, services, options);
}
