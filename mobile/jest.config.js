// Every test runs twice: as the iOS app and as the Android app.
const { dirname } = require('node:path');

// Lucide offers React Native only ES modules, but its main entry lies among CommonJS copies.
const lucideCommonJs = dirname(require.resolve('lucide-react-native'));

// Name prefixes of the packages that ship source for Babel to compile.
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  'standard-navigation',
  '@gorhom/bottom-sheet',
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one of two cores idle.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // Time passes only while a test waits, so a slow computer changes no outcome.
    fakeTimers: { enableGlobally: true },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.+)$': `${lucideCommonJs}/icons/$1.js`,
      // Their source, as Metro reads it: the worklets in their CommonJS builds cannot be compiled.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  })),
};
