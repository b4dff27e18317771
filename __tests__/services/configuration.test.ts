import { readConfiguration } from '@/lib/services/configuration';

const VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.test',
  EXPO_PUBLIC_TERMS_URL: 'https://ritma.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://ritma.test/privacy',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

it('reads every variable', () => {
  expect(readConfiguration()).toEqual({
    apiUrl: 'https://api.test',
    legalUrls: { terms: 'https://ritma.test/terms', privacy: 'https://ritma.test/privacy' },
    googleClientIds: { webClientId: 'web', iosClientId: 'ios' },
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  process.env[name] = '';
  expect(readConfiguration).toThrow(`${name} was not set`);
});

it('accepts an API URL with spaces and a trailing slash', () => {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: ' https://api.test/ ' });
  expect(readConfiguration().apiUrl).toBe('https://api.test');
});

it('names a URL that has no scheme', () => {
  Object.assign(process.env, { EXPO_PUBLIC_TERMS_URL: 'ritma.test/terms' });
  expect(readConfiguration).toThrow('EXPO_PUBLIC_TERMS_URL is not an HTTP(S) URL');
});
