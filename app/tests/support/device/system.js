import { randomFillSync } from 'node:crypto';

import { permission } from './permissions';

function locationModule(device) {
  const { read, ask } = permission(device, 'location');
  return {
    getForegroundPermissionsAsync: read,
    requestForegroundPermissionsAsync: ask,
    hasServicesEnabledAsync: async () => true,
    getLastKnownPositionAsync: async () => null,
    async getCurrentPositionAsync(options) {
      device.locationReads.push(options);
      if (!(await read()).granted) throw new Error('Not authorized to use location services');
      const { lat, lng } = device.position;
      return { coords: { latitude: lat, longitude: lng }, timestamp: Date.now() };
    },
  };
}

export const systemModules = (device) => ({
  // An installed build, not Expo Go.
  ExpoGo: null,
  ExponentConstants: { executionEnvironment: 'bare', manifest: global.outside.appConfig },
  ExpoCrypto: { getRandomValues: (array) => void randomFillSync(array) },
  ExpoLocation: locationModule(device),
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
  },
});

/** AsyncStorage's native side. */
export const storageModule = ({ storage }) => ({
  multiGet: (keys, done) =>
    done(
      null,
      keys.map((key) => [key, storage.get(key) ?? null]),
    ),
  multiSet: (entries, done) => done(void entries.forEach((entry) => storage.set(...entry))),
  multiRemove: (keys, done) => done(void keys.forEach((key) => storage.delete(key))),
  getAllKeys: (done) => done(null, [...storage.keys()]),
});
