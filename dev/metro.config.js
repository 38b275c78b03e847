const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and packages are in the repository root, outside this project.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
