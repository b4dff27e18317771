import { BUILD_VARIABLES } from '@/__tests__/support/build-variables';
import { readConfiguration } from '@/lib/services/configuration';

beforeEach(() => Object.assign(process.env, BUILD_VARIABLES));

it('reads every variable', () => {
  expect(readConfiguration()).toEqual({
    apiUrl: 'https://api.test',
    legalUrls: { terms: 'https://ritma.test/terms', privacy: 'https://ritma.test/privacy' },
    googleClientIds: { webClientId: 'web', iosClientId: 'ios' },
  });
});

it.each(Object.keys(BUILD_VARIABLES))('names %s when it is empty', (name) => {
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
