const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@content/(.*)$': '<rootDir>/content/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/dev', '<rootDir>/tests'];
/** Packages that ship only as ES modules: FlashList and msw's dependencies. */
const esmPackages = ['@shopify/flash-list', '@open-draft', 'rettime', 'until-async'];

/** Screen tests (`*.test.tsx`) run once for each platform. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreenTests.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      transformIgnorePatterns[0].replace('(?!(', `(?!(${esmPackages.join('|')}|`),
      ...transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test of each platform transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      // babel-preset-expo reads `process.env.EXPO_PUBLIC_*` through this ES module.
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
      testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
