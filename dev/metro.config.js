const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, "../src"));
config.resolver.sourceExts.push("sql");
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
