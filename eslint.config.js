import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const forbidPatterns = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const forbidImports = (regex, message) => forbidPatterns({ regex, message });

const NOT_IN_THE_APP = {
  regex: '/server/|^(lucide-react-native|date-fns|@expo-google-fonts/montserrat)$',
  message:
    'The app shares code with the server through core, and imports icons, date functions and fonts one by one.',
};

const forbidSyntax = (selector, message) => ({
  'no-restricted-syntax': ['error', { selector, message }],
});

// A feature imports only those before it: on a lower floor, or earlier on its own.
const FLOORS = [
  ['accounts', 'places', 'uploads'],
  ['notices', 'groups', 'ledger'],
  ['events', 'market', 'community'],
  ['payments', 'lifecycle', 'season'],
  ['discovery', 'following', 'organizing', 'calendars', 'sharing', 'notifications', 'answering'],
];

const floorRules = FLOORS.flat().map((feature, index, features) => {
  const later = [...features.slice(index + 1), 'app', 'demo', 'live'];
  return {
    files: [`server/features/${feature}/**/*.js`],
    ignores: ['**/*.test.js'],
    rules: forbidImports(
      `^(\\.\\./)+(${later.join('|')})/|^#testing`,
      'A feature imports only the features before it in FLOORS, and neither the app nor a mode.',
    ),
  };
});

export default [
  { ignores: ['app/dist', 'app/ios', 'app/android', '**/.expo', '.data', 'test-results'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['app/**', 'core/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.js'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        ...globals.commonjs,
        __DEV__: 'readonly',
        process: 'readonly',
      },
    },
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'no-console': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  { files: ['app/**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['app/tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },

  // Imports point one way: app → core ← server, and demo or live → features → platform.
  {
    files: ['app/**/*.js'],
    ignores: ['app/tests/**'],
    rules: forbidPatterns(NOT_IN_THE_APP),
  },
  {
    files: ['app/{screens,components,navigation}/**/*.js'],
    rules: forbidPatterns(NOT_IN_THE_APP, {
      regex: '/services/api$|/hooks/useApi$|^@tanstack/react-query$',
      message: 'Call the hook of the resource, in app/hooks, which knows its paths.',
    }),
  },
  {
    files: ['core/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: forbidImports('/(app|server)/|^#|^node:', 'core is pure, and runs on phones too.'),
  },
  {
    files: ['server/features/*/**/*.js'],
    ignores: FLOORS.flat().map((feature) => `server/features/${feature}/**`),
    rules: forbidSyntax('Program', 'Give this feature a place in FLOORS, in eslint.config.js.'),
  },
  ...floorRules,
  {
    files: [
      ...FLOORS.flat().map((feature) => `server/features/${feature}/**/*.js`),
      'server/demo/**/*.js',
    ],
    ignores: ['**/*.test.js'],
    rules: forbidSyntax(
      'CallExpression[callee.object.name="Promise"] > ArrayExpression > CallExpression[callee.name=/^lock|Locked$/]',
      'A read started beside a lock can overtake it. Use lockThenRead.',
    ),
  },
  {
    files: ['server/live/**/*.js', 'server/*.js'],
    ignores: ['**/*.test.js'],
    rules: forbidImports('/(app|demo)/|^#testing', 'A live server loads no stand-in.'),
  },
  {
    files: ['server/platform/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: forbidImports('/(app|demo|features|live)/|^#testing', 'The platform knows no feature.'),
  },
];
