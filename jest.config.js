const moduleNameMapper = {
  '^@(core|features|navigation|platform|shared)/(.*)$': '<rootDir>/src/$1/$2',
  '^@tools/(.*)$': '<rootDir>/tools/$1',
  '^@(cases|kit|player)$': '<rootDir>/tools/$1/index.ts',
};

/** Runs the .tsx tests with React Native's modules for `platform`. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['.android.test'] : [],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!@?react-native|@react-navigation|@shopify|htmlparser2|dom|entities|p-limit|yocto-queue)',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: {'\\.m?[jt]s$': '@swc/jest'},
      // Many of the tools' dependencies ship only ES modules.
      transformIgnorePatterns: [
        '/node_modules/(typescript|esbuild|playwright-core)/',
      ],
      moduleNameMapper,
    },
  ],
};
