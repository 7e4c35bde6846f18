const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser loads CanvasKit from the app's own files.
config.resolver.assetExts.push("wasm");

module.exports = config;
