const { presets } = require('./babel.config');

const COMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|lucide';

// As in the bundles (metro.config.js), a module runs when it is first used. Presets run last to first.
const INLINE_REQUIRES = {
  exclude: '**/tests/**',
  plugins: [['@expo/metro/metro-transform-plugins/inline-requires-plugin', { memoizeCalls: true }]],
};
const BABEL = { configFile: false, presets: [INLINE_REQUIRES, ...presets] };
const SOURCE = '\\.[jt]sx?$';

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const compile = ['babel-jest', { ...transform[SOURCE][1], ...BABEL }];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    globalSetup: '<rootDir>/tests/support/startServer.mjs',
    globalTeardown: '<rootDir>/tests/support/stopServer.mjs',
    transform: { [SOURCE]: compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED})`,
      ...transformIgnorePatterns.slice(1),
      '/server/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  // The first test compiles the whole app.
  testTimeout: 300_000,
};
