const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@content/(.*)$': '<rootDir>/content/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/dev', '<rootDir>/tests'];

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
    transformIgnorePatterns: [
      transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify/flash-list|'),
      ...transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'logic', roots, testMatch: ['**/*.test.ts'], moduleNameMapper },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
