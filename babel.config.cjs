module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? ['./scripts/web/directImports.cjs']
    : [],
  // Jest runs CommonJS, where a lazy page's `import()` has to become `require`.
  env: { test: { plugins: ['dynamic-import-node'] } },
});
