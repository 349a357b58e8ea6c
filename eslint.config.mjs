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

// The `lib` of tsconfig.json declares these, but Hermes does not implement them.
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];

/** Rejects code that passes the type checker and works in Chromium, but not on a phone. */
const phoneRules = {
  'no-restricted-imports': [
    'error',
    ...['date-fns', 'lodash'].map(name => ({
      name,
      message: `Import from ${name}/<function>: Metro does not tree-shake.`,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...INTL_APIS_MISSING_IN_HERMES.map(property => ({
      object: 'Intl',
      property,
      message: 'Hermes does not implement it.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name="fontWeight"][value.value!="normal"]',
      message:
        'Use a fontFamily from FONTS: Android does not resolve fontWeight to the Inter files.',
    },
    {
      selector: 'JSXAttribute[name.name=/^on(Hover|Mouse|Pointer)/]',
      message: 'A touch does not fire this event.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message:
        'Put browser behavior in dev/browser and pass it in through Device.',
    },
  ],
};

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
  { files: ['App.tsx', '{src,core}/**/*.{ts,tsx}'], rules: phoneRules },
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
