const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { publicSettings } = require('./scripts/sources');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at start-up. React is needed at once anyway, and the
// deck's libraries should run when the deck is preloaded, not when it is opened.
const RUN_ON_IMPORT = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
];
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: RUN_ON_IMPORT,
  },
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
