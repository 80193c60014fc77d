const NATIVE_PACKAGES = [
  'react-native-nitro-sqlite',
  'react-native-fs',
  'react-native-device-info',
  'react-native-webview',
  '@react-native-clipboard/clipboard',
];
const OUTSIDE_APP = [
  '**/dev/**',
  '**/test/**',
  '**/tools/**',
  '@tools/*',
  '@cases',
  '@kit',
  '@player',
];
const NATIVE_PLATFORM = [
  ...NATIVE_PACKAGES,
  '@platform/native/*',
  '**/platform/native/*',
];

function getLayerPatterns(...layers) {
  return layers.flatMap(layer => [`@${layer}/*`, `../**/${layer}/**`]);
}

function restrictImports(files, patterns) {
  const message =
    'Imports run one way: navigation → features → shared → core. See docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{group: [...OUTSIDE_APP, ...patterns], message}]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/build',
    'content/**/code',
    'android',
    'ios',
    'test-results',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  env: {es2022: true},
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    restrictImports(['src/**'], NATIVE_PLATFORM),
    restrictImports(
      ['src/features/**'],
      [...NATIVE_PLATFORM, ...getLayerPatterns('navigation')],
    ),
    restrictImports(
      ['src/shared/**'],
      [...NATIVE_PLATFORM, ...getLayerPatterns('navigation', 'features')],
    ),
    restrictImports(
      ['src/core/**'],
      [
        ...NATIVE_PLATFORM,
        ...getLayerPatterns('navigation', 'features', 'shared'),
        'react',
        'react-native',
      ],
    ),
    restrictImports(
      ['src/platform/native/**'],
      getLayerPatterns('navigation', 'features', 'shared'),
    ),
    {
      files: ['content/**', 'tools/**', 'test/**'],
      env: {node: true},
      // Hashes, generators and bit tricks are the library's subject.
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['dev/**', 'tools/player/**', 'test/browser/**'],
      env: {browser: true},
    },
  ],
};
