const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the production and dev projects, so that the preview runs code as it is shipped. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // Babel's module transform makes smaller bytecode than Expo's, which adds a getter for each export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
}

module.exports = { createMetroConfig };
