const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The app's source and node_modules are one directory up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
