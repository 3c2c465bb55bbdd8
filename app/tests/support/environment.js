const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// With nothing left to do, taking a large heap apart can outlast the half second that Jest allows.
if (process.send) process.once('beforeExit', () => process.exit());

/** Hands the tests what only Node itself can load or do: the server's helpers, and real I/O. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { createScene } = await import('../../../server/testing/client.js');
    this.global.outside = {
      server: createScene(process.env.EXPO_PUBLIC_API_URL),
      market: await import('../../../server/testing/market.js'),
      appConfig: require('../../app.config'),
      fetch,
      sharp: require('sharp'),
      WebSocket: require('ws'),
    };
  }
};
