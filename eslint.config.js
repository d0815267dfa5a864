const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = ['shell', 'pages', 'components', 'hooks', 'storage', 'services', 'theme', 'logic', 'data'];
const OUTSIDE = [
  'axios',
  'expo-location',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-sharing',
  'expo-document-picker',
  'expo-localization',
];
const STORE = ['react-redux', '@reduxjs/*', 'redux-persist', '@react-native-async-storage/*'];

const ban = (group, message) => ({ group, message });
const folders = (layers) => layers.map((layer) => `@/${layer}/*`);

function bansFor(layer, index) {
  const bans = [ban(['../*'], 'Import from another folder through the @/ alias.')];
  if (index > 0) bans.push(ban(folders(LAYERS.slice(0, index)), `Imports run one way: ${LAYERS.join(' > ')}.`));
  if (layer !== 'services') bans.push(ban(OUTSIDE, 'Only src/services reaches outside the app.'));
  if (layer === 'pages' || layer === 'components') {
    bans.push(ban([...folders(['storage', 'services']), ...STORE], 'Reach the store and the services through a hook.'));
  }
  if (layer === 'logic' || layer === 'data') {
    bans.push(ban(['react*', 'expo*', '@expo/*', ...STORE], 'Rules stay pure: no React, device or store.'));
  }
  return bans;
}

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-native', '.expo', 'android', 'ios', 'test-results']),
  expo,
  ...LAYERS.map((layer, index) => ({
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: bansFor(layer, index) }] },
  })),
  { files: ['src/**', 'app/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/logic/**', 'src/data/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'window', 'document', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Rules stay pure: take the time or the random value as an argument.',
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
