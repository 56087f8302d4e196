module.exports = {
  // On the web a module first runs when it is first used: see metro.config.js.
  presets: [['babel-preset-expo', { web: { lazyImports: (name) => name !== 'expo' } }]],
  // Redraws only what changed. Not for src/data, whose hooks read objects that change in place.
  overrides: [
    {
      test: (file = '') => /mobile[\\/]src[\\/](features|shell|ui)[\\/]/.test(file),
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
  // Jest has no import() outside its experimental ES module mode.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
