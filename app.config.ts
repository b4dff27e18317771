import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.ritma';
const BRAND_COLOR = '#BE185D';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// The server's host is the one whose sign-in links open the app.
const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const googleSignInPlugins: NonNullable<ExpoConfig['plugins']> = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Ritma',
  slug: 'ritma',
  scheme: 'ritma',
  version: '1.0.0',
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/sign-in' },
    })),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-apple-authentication',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-screen-orientation',
    'expo-status-bar',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B1120' },
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
    ...googleSignInPlugins,
  ],
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

export default config;
