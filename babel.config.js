const convertDynamicImports = {
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = {
  // With the version, Babel imports its newer helpers instead of copying them into each module.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS modules, in which `import()` is unavailable.
  env: { test: convertDynamicImports },
  // Metro rejects the computed `import()` in Kysely's FileMigrationProvider.
  overrides: [
    {
      test: filePath => /[\\/]kysely[\\/]/.test(filePath ?? ''),
      ...convertDynamicImports,
    },
  ],
};
