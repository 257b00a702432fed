/** Packages that publish ES modules, JSX or Flow, which Babel must transform. */
const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@invertase',
  '@noble',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${untranspiledPackages.join('|')})`,
    ],
  };
}

module.exports = {
  // The first render in a test file transforms and loads React Native's lazy modules.
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only components and native adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/native/*.test.ts']),
    {
      displayName: 'scripts',
      roots: ['<rootDir>/scripts'],
      transformIgnorePatterns: ['node_modules/(?!plist)'],
    },
  ],
};
