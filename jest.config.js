const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES =
  'immer|react-redux|@reduxjs|flatbush|flatqueue|cheap-ruler|@hyunbinseo|@gorhom';

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const sharedOptions = {
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/package.json'],
};

const NATIVE_SERVICE_TESTS = '<rootDir>/src/services/native/';

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Metro reads this entry's "react-native" field, and only that source compiles to worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['<rootDir>/dev/testing/setUpScreenTests.js'],
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', `${NATIVE_SERVICE_TESTS}**/*.test.ts`],
});

module.exports = {
  // The first render of a screen test compiles every route.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_SERVICE_TESTS, '\\.data\\.test\\.ts$'],
    },
    {
      ...sharedOptions,
      displayName: 'data',
      testMatch: ['<rootDir>/{src,dev,scripts}/**/*.data.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
