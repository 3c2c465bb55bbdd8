const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands the tests what only Node itself can load or do: the server's helpers, and real I/O. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { createScene } = await import('../../../server/testing/client.js');
    const { eventually } = await import('../../../server/testing/eventually.js');
    this.global.outside = {
      eventually,
      server: createScene(process.env.EXPO_PUBLIC_API_URL),
      market: await import('../../../server/testing/market.js'),
      appConfig: require('../../app.config'),
      fetch,
      sharp: require('sharp'),
      WebSocket: require('ws'),
    };
  }
};
