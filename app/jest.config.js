const COMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|lucide';

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    globalSetup: '<rootDir>/tests/support/startServer.mjs',
    globalTeardown: '<rootDir>/tests/support/stopServer.mjs',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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
