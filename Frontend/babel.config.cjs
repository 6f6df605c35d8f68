module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: (file) => /node_modules/.test(file),
      plugins: api.caller((caller) => caller?.platform === 'web')
        ? ['./plugins/inlineDefaultImports.cjs']
        : [],
    },
  ],
});
