// Libraries that ship code Node cannot run as it is, besides those that Expo's preset already names.
const ALSO_TRANSFORMED = 'gifted-charts-core|@reduxjs/toolkit|immer|react-redux|color';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [modules, ...others] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{logic,screens,storage}/*.test.js'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [modules.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`), ...others],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'project', testMatch: ['<rootDir>/tests/project/*.test.js'], transform: {} },
  ],
};
