const { createMetroConfig } = require('../config/create-metro-config');

const config = createMetroConfig(__dirname);
// The browser preview runs expo-sqlite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
