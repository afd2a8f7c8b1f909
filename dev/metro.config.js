const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// src/ and node_modules/ are outside this project root; Metro ignores files that it does not watch.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList.push(/[\\/](\.venv|test-results)[\\/]/);

module.exports = config;
