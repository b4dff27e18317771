import type { GoogleClientIds } from '@/lib/services/device-identity-provider';
import type { Services } from '@/lib/services/services';

type Configuration = Pick<Services, 'apiUrl' | 'legalUrls'> & { googleClientIds: GoogleClientIds };

function requireValue(name: string, value: string | undefined): string {
  const trimmedValue = value?.trim();
  if (!trimmedValue) throw new Error(`${name} was not set for this build. See .env.example.`);
  return trimmedValue;
}

function requireUrl(name: string, value: string | undefined): string {
  const url = requireValue(name, value);
  if (!/^https?:\/\/\S+$/i.test(url)) throw new Error(`${name} is not an HTTP(S) URL: "${url}".`);
  return url;
}

/** Each variable is written out in full, because Expo inlines only `process.env.<NAME>`. */
export function readConfiguration(): Configuration {
  return {
    apiUrl: requireUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''),
    legalUrls: {
      terms: requireUrl('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      privacy: requireUrl('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
    },
    googleClientIds: {
      webClientId: requireValue(
        'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ),
      iosClientId: requireValue(
        'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      ),
    },
  };
}
