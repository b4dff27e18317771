import type { Billing } from '@/lib/services/billing';
import type { DownloadStorage } from '@/lib/services/download-storage';
import type { IdentityProvider } from '@/lib/services/identity-provider';
import type { Notifier } from '@/lib/services/notifier';
import type { OrientationLock } from '@/lib/services/orientation-lock';
import type { Pickers } from '@/lib/services/pickers';
import type { TokenStorage } from '@/lib/services/token-storage';

/** External dependencies that an entry point passes to the app. */
export type Services = {
  apiUrl: string;
  legalUrls: { terms: string; privacy: string };
  billing: Billing;
  downloadStorage: DownloadStorage;
  identityProvider: IdentityProvider;
  notifier: Notifier;
  orientationLock: OrientationLock;
  pickers: Pickers;
  tokenStorage: TokenStorage;
  reportError: (error: unknown) => void;
};
