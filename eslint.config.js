import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['index.js', '{screens,src}/**/*.js'];
const APP_TESTS = ['{screens,src}/**/*.test.js', 'phone-tests/**'];

/** Imports run one way: screens → pages → components and state → platform and rules. */
const LAYERS = [
  { target: './src', from: './screens' },
  { target: ['./src/components', './src/state', './src/platform'], from: './src/pages' },
  { target: ['./src/components', './src/platform'], from: './src/state' },
  { target: ['./src/state', './src/platform'], from: './src/components' },
  { target: ['./screens', './src'], from: './server', except: ['./rules'] },
  {
    target: ['./screens', './src'],
    from: './server/rules/shapes',
    message: 'Use shapes as types only.',
  },
  { target: './server', from: ['./screens', './src'] },
  { target: './server/rules', from: './server', except: ['./rules'] },
  { target: './server/adapters', from: './server/features' },
];

const PHONE_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'Blob',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'process',
    'require',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'URL',
    'URLSearchParams',
  ].map((name) => [name, 'readonly']),
);

const missingInHermes = { message: 'Hermes lacks this, so it would fail on phones.' };
const HERMES_GAPS = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((gap) => ({ ...gap, ...missingInHermes }));

const WHOLE_LODASH = { name: 'lodash', message: "Import one function, as in 'lodash/debounce'." };

export default [
  { ignores: ['android', 'ios', 'server/public', 'dist', 'data', 'test-results', '.expo'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: [...APP, 'server/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: LAYERS }],
    },
  },
  { ignores: [...APP, 'server/rules/**'], languageOptions: { globals: globals.node } },
  {
    files: [...APP, ...APP_TESTS],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: PHONE_GLOBALS, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': ['error', WHOLE_LODASH],
    },
  },
  {
    files: [...APP, 'server/rules/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_GAPS] },
  },
  {
    files: ['src/components/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [WHOLE_LODASH],
          patterns: [
            {
              group: ['react-redux', '@reduxjs/*', '@react-navigation/*', 'axios'],
              message: 'Components take props: no store, network or navigation.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.web.js', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  { files: APP_TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
