import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = ['app', 'components', 'constants', 'hooks', 'locales', 'services', 'store'];
const appFiles = ['index.ts', ...APP.map((folder) => `${folder}/**/*.{ts,tsx}`)];
const typedFiles = [...appFiles, '{core,reader,server}/src/**/*.ts', '{dev,bench}/**/*.ts'];

const rulesOf = (configs) => Object.assign({}, ...configs.map((config) => config.rules));

/** Imports run one way: app -> core, server -> reader -> core, and never to tooling. */
const mayNotImport = (files, ...group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: ['**/dev/**', '**/test/**', '**/bench/**', ...group] }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', '.expo', 'android', 'ios']),
  expo,
  {
    // tsc and the bundlers resolve imports; these rules would do it again, far more slowly.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs,jsx}', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: typedFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...rulesOf(typescript.configs.recommendedTypeChecked),
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/crashlytics$'] }],
    },
  },
  mayNotImport(appFiles, '@capazo/reader', '@capazo/server', 'node:*'),
  mayNotImport(['core/src/**'], '@capazo/*', '@/*', 'node:*', 'react*', 'expo*'),
  mayNotImport(['reader/src/**'], '@capazo/server', '@/*', 'react*'),
  mayNotImport(['server/src/**'], '@/*', 'react*'),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Take colours from the theme, so that dark mode follows.',
        },
        {
          selector:
            "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name='Alert']",
          message: 'Alert does nothing on the web: use ConfirmSheet.',
        },
      ],
    },
  },
);
