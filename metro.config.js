const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Builds and the server's data folder can hold many thousands of files that are not the app's.
const inFolder = (name) => new RegExp(`^${path.join(__dirname, name, '/').replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [
  config.resolver.blockList,
  ['dist', 'data', '.cache'].map(inFolder),
].flat();

module.exports = config;
