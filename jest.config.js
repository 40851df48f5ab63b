const {availableParallelism} = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];

const app = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['./test/support/librarySetup.ts'],
  setupFilesAfterEnv: ['./test/support/quietConsole.ts'],
  testMatch: [
    '<rootDir>/src/**/*.test.{ts,tsx}',
    '<rootDir>/test/{acceptance,app}/**/*.test.{ts,tsx}',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

const node = {
  displayName: 'node',
  testMatch: [
    '<rootDir>/{contract,server,scripts}/**/*.test.ts',
    '<rootDir>/test/{browser,server}/**/*.test.ts',
  ],
};

module.exports = {
  projects: [app, node],
  globalSetup: './test/support/globalSetup.ts',
  globalTeardown: './test/support/globalTeardown.ts',
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 60_000,
};
