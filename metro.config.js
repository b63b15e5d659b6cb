const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { publicSettings } = require('./scripts/sources');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The settings are written into cached code, and Metro does not notice when they change.
config.cacheVersion = JSON.stringify(publicSettings());

// Builds and test runs come and go in these while Metro reads the tree.
const outputs = ['dist', 'test-results'].map((name) => {
  const folder = path.join(__dirname, name, path.sep);
  return new RegExp(`^${folder.replace(/[^\w/]/g, '\\$&')}`);
});
config.resolver.blockList = [config.resolver.blockList ?? [], outputs].flat();

module.exports = config;
