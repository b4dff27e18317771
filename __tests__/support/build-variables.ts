export const BUILD_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.test',
  EXPO_PUBLIC_TERMS_URL: 'https://ritma.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://ritma.test/privacy',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
};
