import { useEffect } from 'react';
import { Linking } from 'react-native';

import { openSignInLink } from '@/lib/auth/email-link';

/** Opens the link that launched the app, and each link that arrives while it runs. */
export function useSignInLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then((url) => openSignInLink(url ?? ''));
    const subscription = Linking.addEventListener('url', ({ url }) => void openSignInLink(url));
    return () => subscription.remove();
  }, []);
}
