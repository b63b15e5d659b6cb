const fs = require('node:fs');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports point up this list only. Folders that share a row may use each other.
const LAYERS = [
  ['types'],
  ['rules'],
  ['constants', 'data'],
  ['utils'],
  ['services'],
  ['store'],
  ['components'],
  ['app'],
];
const APP_FOLDERS = LAYERS.flat();
const TEST_FOLDERS = ['__tests__', 'e2e', 'bench'];

const componentFolders = fs
  .readdirSync(path.join(__dirname, 'components'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(index + 1).flat(), 'server', ...TEST_FOLDERS],
    message: 'Imports point up the layers only.',
  })),
  {
    target: 'server',
    from: [...LAYERS.slice(2).flat(), ...TEST_FOLDERS],
    message: 'The server shares only types and rules with the app.',
  },
  {
    target: 'components/ui',
    from: ['services', 'store', 'data'],
    message: 'A primitive knows nothing of the app’s data.',
  },
  ...componentFolders.map((name) => ({
    target: `components/${name}`,
    from: 'components',
    except: name === 'ui' ? ['ui'] : [...new Set(['ui', 'shared', name])],
    message: 'Features share only components/ui and components/shared.',
  })),
];

const BARRELS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/instrument-serif',
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    // Reading the libraries' own sources would take most of the run.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARRELS.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the one icon, font or function: the index bundles all of them.',
          })),
        },
      ],
    },
  },
  {
    files: [...APP_FOLDERS, 'server'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['__tests__/**', 'jest*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    // A Jest mock's factory runs before imports, so it can only `require`.
    files: ['__tests__/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
