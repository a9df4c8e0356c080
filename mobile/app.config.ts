import type { ExpoConfig } from 'expo/config';

const ACCENT = '#4F46E5';
const APP_ID = 'app.workplanningcards';

// Expo has one base URL for all platforms, and tells a config nothing about the build, so read the command line.
const exportsWeb = process.argv.includes('export') && process.argv.some((word: string) => /(^|=)web$/.test(word));

const config: ExpoConfig = {
  name: 'Work Planning Cards',
  slug: 'work-planning-cards',
  version: '0.1.0',
  scheme: 'workcards',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#121215' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'nl'] }],
    'expo-font',
    'expo-secure-store',
    'expo-sqlite',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of your work and attach them to cards.',
        photosPermission: 'Attach photos of your work to cards.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // The server hosts the web build under /app. Phones and the development server have no prefix.
    baseUrl: exportsWeb ? '/app' : undefined,
  },
};

export default config;
