module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no import() outside its experimental ES module mode.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
