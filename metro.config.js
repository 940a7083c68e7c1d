const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// inlineRequires evaluates a module on first use, which keeps it out of the launch time.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A browser compiles a parenthesized module factory while it streams the script, off the main thread.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
