import { Linking } from 'react-native';

import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Opens `url` outside the app, and shows an error if the device has nothing that opens it. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('profile.linkFailed', { url }), 'error'));
}
