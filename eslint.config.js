const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** Each layer may import only from the layers before it. */
const LAYERS = [
  'models',
  'lib',
  'services',
  'stores',
  'subscriptions',
  'hooks',
  'components',
  'app',
];
/** Each directory of src/lib may import only from those before it, so none can form a cycle. */
const LIB_DIRECTORIES = [
  'protocols',
  'session',
  'rules',
  'prompts',
  'display',
  'report',
  'reference',
  'practice',
  'commands',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmark/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ must not import from dev/ or test/.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|zustand|i18next)',
  message: 'models/ and lib/ are pure: no React, Expo or store imports.',
};

const createLayerConfig = (layer, index) => {
  const higherLayers = [...LAYERS.slice(index + 1), 'register-app'].join('|');
  const patterns = [
    DEV_IMPORTS,
    { regex: `^@/(${higherLayers})`, message: `${layer}/ must not import from a higher layer.` },
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ alias.' },
    { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons/<name>.' },
    ...(['models', 'lib'].includes(layer) ? [PLATFORM_IMPORTS] : []),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
};

const libZones = LIB_DIRECTORIES.slice(0, -1).map((directory, index) => ({
  target: `./src/lib/${directory}`,
  from: LIB_DIRECTORIES.slice(index + 1).map((later) => `./src/lib/${later}`),
  message: `lib/${directory} must not import from a later directory of LIB_DIRECTORIES.`,
}));

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/.expo/'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: libZones }],
    },
  },
]);
