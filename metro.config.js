const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { publicSettings } = require('./scripts/sources');

// Sentry's gives each bundle the id by which a crash report is matched with its source map.
const config = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? require('@sentry/react-native/metro').getSentryExpoConfig(__dirname)
  : getDefaultConfig(__dirname);

// A module runs when it is first used, not at start-up. React is needed at once anyway, and the
// deck's libraries should run when its code is loaded, not at the tap that opens it.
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
