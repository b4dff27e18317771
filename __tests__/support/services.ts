import { createFakeDownloadStorage } from '@/__tests__/support/fake-download-storage';
import { fakeIdentityProvider } from '@/dev/fake-identity-provider';
import { fakeBilling } from '@/dev/fakeBilling';
import { fakeNotifier } from '@/dev/fakeNotifier';
import { previewPickers } from '@/dev/preview-pickers';
import { plainTokenStorage } from '@/lib/services/plain-token-storage';
import type { Services } from '@/lib/services/services';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: '',
    legalUrls: { terms: 'https://ritma.test/terms', privacy: 'https://ritma.test/privacy' },
    billing: fakeBilling,
    downloadStorage: createFakeDownloadStorage(),
    identityProvider: fakeIdentityProvider,
    notifier: fakeNotifier,
    orientationLock: { setMode: jest.fn(async () => {}) },
    pickers: previewPickers,
    tokenStorage: plainTokenStorage,
    reportError: jest.fn(),
    ...overrides,
  };
}
