const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Each module is evaluated on first use, not at launch. Expo's own import transform evaluates default imports eagerly.
  config.transformer.getTransformOptions = async () => ({
    transform: { inlineRequires: true, experimentalImportSupport: false },
  });
  // Babel inlines these variables, and Metro's cache key does not include them.
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(publicVariables.sort());
  return config;
};
