const preset = require('@react-native/jest-preset/jest-preset');

/** Packages that ship untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '(@react-native[^/]*|@react-navigation)/[^/]+',
  '(lucide-)?react-native[^/]*',
  'standard-navigation',
  'uuid',
];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    fakeTimers: { enableGlobally: true },
    haste: { ...preset.haste, defaultPlatform: platform },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  // On a cold cache, the first render in a file also transforms React Native.
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios', ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}']),
    // The flows through the whole app, and the code that branches on the platform, run twice.
    createPlatformProject('android', [
      '<rootDir>/src/__tests__/acceptance.test.tsx',
      '<rootDir>/src/services/__tests__/DeviceDateTimePicker.test.tsx',
    ]),
  ],
};
