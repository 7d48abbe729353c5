const { availableParallelism } = require('node:os');

const support = (name) => `<rootDir>/../../tests/support/${name}`;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/../../packages/ui/src'],
  testMatch: ['**/*.test.tsx'],
  testEnvironment: support('phone-environment.cjs'),
  setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', support('phone-natives.ts')],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship only ES modules or untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|@shopify/flash-list|@noble|uuid|uqr|temporal-|fractional-indexing))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: support('phone-global-setup.cjs'),
  // A file's first test also waits for Babel to compile the screens.
  testTimeout: 180_000,
  // The query cache keeps timers of minutes, which no test should be made to wait for.
  forceExit: true,
  // The default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
