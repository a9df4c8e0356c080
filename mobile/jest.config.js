// Packages that ship only ES modules or untranspiled source.
const transpiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@sentry',
  '@shopify',
  'fractional-indexing',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  // npm nests some of Expo's own packages, such as expo-asset, where only Metro looks for them.
  modulePaths: ['<rootDir>/../node_modules/expo/node_modules'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${transpiled.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
