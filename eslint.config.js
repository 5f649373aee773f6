// Besides style, this holds the direction of imports and keeps phone code within what Hermes runs.
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}'];
const NEVER_SHIPPED = ['**/dev/**', '**/test/**', '**/bench/**', '@caderneta/dev'];
const SERVER = ['**/server/**', '@caderneta/server'];
const MOBILE = ['**/mobile/**', '@caderneta/mobile'];
const REACT = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '*.jsx'];
const ON_THE_PHONE = [...NEVER_SHIPPED, ...SERVER, 'node:*', '**/app/**'];
const COMPILER_SKIPS = ['todo', 'invariant', 'syntax', 'hooks', 'capitalized-calls', 'rule-suppression'];

const forbidImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports go one way: see docs/architecture.md.' }] },
    ],
  },
});

const message = 'Hermes, the JavaScript engine on the phone, lacks this.';
const missingInHermes = {
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'Iterator', 'crypto'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'], message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
        ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        ':not([callee.object.name="Object"])',
      message,
    },
  ],
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'mobile/android/', 'mobile/ios/', 'test-results/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '**/*.cjs', '{server,dev,test,bench}/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.jsx', 'test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['{core,mobile}/**'], ignores: TESTS, rules: { ...missingInHermes, 'no-console': 'error' } },
  // What React Compiler cannot compile it skips in silence, and a skipped hook redraws every row at each tap.
  {
    files: ['mobile/**'],
    rules: Object.fromEntries(COMPILER_SKIPS.map((name) => [`react-hooks/${name}`, 'error'])),
  },
  forbidImports(['core/**'], [...NEVER_SHIPPED, ...SERVER, ...MOBILE, ...REACT, 'node:*']),
  forbidImports(['server/**'], [...NEVER_SHIPPED, ...MOBILE]),
  forbidImports(['mobile/**'], ON_THE_PHONE),
  forbidImports(['mobile/src/{db,sync}/**/*.js', 'mobile/src/api.js'], [...ON_THE_PHONE, ...REACT]),
]);
