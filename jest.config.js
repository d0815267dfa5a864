// Libraries that ship code Node cannot run as it is, besides those that Expo's preset already names.
const ALSO_TRANSFORMED = 'gifted-charts-core|@reduxjs/toolkit|immer|react-redux|color|yoga-layout';

const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [modules, ...others] = preset.transformIgnorePatterns;
  const [babel, options] = preset.transform[SCRIPTS];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{logic,screens,storage,phone}/*.test.js'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    // Tests run the screens as they ship: through the React Compiler.
    transform: { [SCRIPTS]: [babel, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }] },
    transformIgnorePatterns: [modules.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`), ...others],
  };
}

module.exports = {
  // With a cold cache, the first test to open the app also compiles all of it.
  testTimeout: 400_000,
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'project', testMatch: ['<rootDir>/tests/project/*.test.js'], transform: {} },
  ],
};
