const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const pushGateway = require('./plugins/pushGateway');

const config = getDefaultConfig(__dirname);

// Builds and the server's data folder can hold many thousands of files that are not the app's.
const inFolder = (name) => new RegExp(`^${path.join(__dirname, name, '/').replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [
  config.resolver.blockList,
  ['dist', 'data', '.cache'].map(inFolder),
].flat();

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === pushGateway.alias ? pushGateway.path : name, platform);

module.exports = config;
