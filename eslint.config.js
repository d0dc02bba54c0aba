const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**/*.ts'];

/** Returns a zone that forbids `target` to import any of `sources`. Paths are relative to src/. */
function createZone(target, sources) {
  return { target: `src/${target}`, from: sources.map((source) => `src/${source}`) };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const IMPORT_ZONES = [
  { target: ['src', 'modules', 'index.ts'], from: 'dev' },
  createZone('domain', [
    ...UI_LAYERS,
    'stores',
    'services',
    'database',
    'library',
    'i18n',
    'theme',
  ]),
  createZone('database', [...UI_LAYERS, 'stores']),
  createZone('services', [...UI_LAYERS, 'stores']),
  createZone('stores', UI_LAYERS),
  createZone('hooks', ['screens', 'components']),
  createZone('components', ['screens']),
  createZone('screens', ['database']),
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.build/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'import/order': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-empty': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in as a parameter.' },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'Alert'],
          message: 'Use the primitives in src/components and the dialog service.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'watch/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
