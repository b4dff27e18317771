import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { devicePickers } from '@/components/ui/device-pickers';
import { reportError, startCrashReporting } from '@/lib/crashes/crash-reporting';
import { readConfiguration } from '@/lib/services/configuration';
import { deviceDownloadStorage } from '@/lib/services/device-download-storage';
import { createDeviceIdentityProvider } from '@/lib/services/device-identity-provider';
import { createDeviceNotifier } from '@/lib/services/device-notifier';
import { deviceOrientationLock } from '@/lib/services/device-orientation-lock';
import { secureTokenStorage } from '@/lib/services/secure-token-storage';
import type { Services } from '@/lib/services/services';
import { createStoreBilling } from '@/lib/services/store-billing';
import { storeBillingModule } from '@/modules/store-billing';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const { apiUrl, legalUrls, googleClientIds } = readConfiguration();

const services: Services = {
  apiUrl,
  legalUrls,
  billing: createStoreBilling(storeBillingModule),
  downloadStorage: deviceDownloadStorage,
  identityProvider: createDeviceIdentityProvider(googleClientIds),
  notifier: createDeviceNotifier(),
  orientationLock: deviceOrientationLock,
  pickers: devicePickers,
  tokenStorage: secureTokenStorage,
  reportError,
};

registerRootComponent(() => createElement(App, { services }));
