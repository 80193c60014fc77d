module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@core': './src/core',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@platform': './src/platform',
          '@shared': './src/shared',
        },
      },
    ],
    // htmlparser2 uses `export * as name`, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
