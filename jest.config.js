const moduleNameMapper = {
  '^@(core|features|navigation|platform|shared)/(.*)$': '<rootDir>/src/$1/$2',
  '^@tools/(.*)$': '<rootDir>/tools/$1',
  '^@(cases|kit|player)$': '<rootDir>/tools/$1/index.ts',
};

module.exports = {
  testTimeout: 120_000,
  projects: [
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
