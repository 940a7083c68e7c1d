module.exports = {
  presets: ['babel-preset-expo'],
  // Evaluates src/constants/icons.js at build time, so that unused icon paths are not bundled.
  plugins: ['preval'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
