import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import globals from 'globals';
import { importX } from 'eslint-plugin-import-x';

const PRODUCT = ['./App.tsx', './index.js', './src', './core', './backend'];

/** Each layer of the app, which may import only those after it. */
const LAYERS = [
  'navigation/RootStack.tsx',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
].map(name => `./src/${name}`);

const zones = [
  { target: PRODUCT, from: ['./dev', './test', './bench'] },
  { target: './core', from: ['./src', './backend'] },
  { target: './backend', from: './src' },
  { target: ['./src', './App.tsx'], from: './backend' },
  { target: [...LAYERS, './App.tsx'], from: './src/native' },
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
];

export default [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'backend/dist',
      '.data',
      'test-results',
    ],
  },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['App.tsx', 'index.js', '{src,core,backend}/**/*.{ts,tsx}'],
    rules: { 'import-x/no-extraneous-dependencies': 'error' },
  },
  {
    files: ['{test,bench}/**/*.js'],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
    },
  },
  {
    // The search index is built on bitsets.
    files: ['backend/src/search/**'],
    rules: { 'no-bitwise': 'off' },
  },
];
