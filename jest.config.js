const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'lucide',
  'gifted-charts-core',
  'unicode-segmenter',
  'uuid',
  'cookie',
  '@noble',
  '@exodus',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'read-excel-file',
  'nanoid',
];

// Metro handles `import()` itself; under Jest it has to become a `require`.
const plugins = ['@babel/plugin-transform-dynamic-import'];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!.*(${ESM_PACKAGES.join('|')}))`],
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babel = [transformer, { ...options, plugins }];
  return {
    ...shared,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/app/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // No test has a snapshot, and loading the preset's resolver makes Babel compile its own preset.
    snapshotResolver: undefined,
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/__tests__/harness/phoneSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/harness/noWarnings.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    phone('android'),
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { plugins }] },
    },
  ],
};
