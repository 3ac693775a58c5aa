const config = require('expo/metro-config').getDefaultConfig(__dirname);

// In the browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
