const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const HERMES_MESSAGE = 'Hermes does not implement this.';
const devImports = { group: ['**/dev/**'], message: 'src/ must not import dev/.' };
const barrelImports = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito'].map(
  (name) => ({
    name,
    message: 'Import by subpath, to keep the bundle small.',
  })
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/generated', 'server', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tests/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@content,@tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tests/tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/tests/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: [devImports] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/modules/*/logic/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            devImports,
            {
              group: [
                'react',
                'react-native',
                'expo*',
                'zustand',
                '@/state/store',
                '@/adapters/*',
                '@/components/*',
                '**/ui/*',
              ],
              message: 'logic/ is pure: it imports no React, store or adapter.',
            },
          ],
        },
      ],
    },
  },
]);
