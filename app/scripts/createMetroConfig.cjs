const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Each module is evaluated on first use, not at launch. Expo's own import transform evaluates default imports eagerly.
  config.transformer.getTransformOptions = async () => ({
    transform: { inlineRequires: true, experimentalImportSupport: false },
  });
  return config;
};
