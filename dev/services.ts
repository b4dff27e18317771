import { Platform } from 'react-native';

import { devicePickers } from '@/components/ui/device-pickers';
import { devApiUrl } from '@/dev/dev-api';
import { createDevDownloadStorage } from '@/dev/download-storage';
import { fakeIdentityProvider } from '@/dev/fake-identity-provider';
import { fakeBilling } from '@/dev/fakeBilling';
import { fakeNotifier } from '@/dev/fakeNotifier';
import { previewPickers } from '@/dev/preview-pickers';
import { deviceOrientationLock } from '@/lib/services/device-orientation-lock';
import { plainTokenStorage } from '@/lib/services/plain-token-storage';
import { secureTokenStorage } from '@/lib/services/secure-token-storage';
import type { Services } from '@/lib/services/services';

export function createDevServices(): Services {
  const isPreview = Platform.OS === 'web';
  return {
    apiUrl: devApiUrl,
    legalUrls: { terms: 'https://ritma.example/terms', privacy: 'https://ritma.example/privacy' },
    billing: fakeBilling,
    downloadStorage: createDevDownloadStorage(),
    identityProvider: fakeIdentityProvider,
    notifier: fakeNotifier,
    orientationLock: isPreview ? { setMode: () => Promise.resolve() } : deviceOrientationLock,
    pickers: isPreview ? previewPickers : devicePickers,
    tokenStorage: isPreview ? plainTokenStorage : secureTokenStorage,
    reportError: console.error,
  };
}
