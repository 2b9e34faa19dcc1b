const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Imports point one way: each zone lists the directories that `target` must not import. */
const IMPORT_ZONES = [
  { target: ['./src', './app', './index.ts'], from: ['./dev', './scripts'] },
  { target: './src', from: './app' },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: './src/store', from: ['./src/screens', './src/components', './src/hooks'] },
  {
    target: ['./src/screens', './src/components', './src/hooks', './src/store'],
    from: ['./src/services/native', './src/services/publicData'],
  },
  { target: './src/services', from: './src', except: ['./services', './domain'] },
  { target: './src/i18n', from: './src', except: ['./i18n', './domain'] },
  { target: './src/domain', from: './src', except: ['./domain'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/generated', '**/.expo', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  // dayjs, axios and fast-check document their default export as the entry point.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  // The road network is build output, and a fresh clone has none.
  { rules: { 'import/no-unresolved': ['error', { ignore: ['/generated/'] }] } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
        { object: 'Date', property: 'now', message: 'Read the time from services.clock.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/store/**', 'src/i18n/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|axios|node:)',
              message: 'This layer runs without a UI and does no I/O of its own.',
            },
          ],
        },
      ],
    },
  },
]);
