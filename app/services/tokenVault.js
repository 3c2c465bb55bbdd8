import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const INSTALL_MARKER = 'signed-in-here';
// Background polling reads the token while the phone is locked.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  // The iOS keychain outlives an uninstall; the marker does not.
  read: async () =>
    (await AsyncStorage.getItem(INSTALL_MARKER)) && SecureStore.getItemAsync(KEY, ACCESS),

  async write(token) {
    await SecureStore.setItemAsync(KEY, token, ACCESS);
    await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
  },

  clear: () => SecureStore.deleteItemAsync(KEY, ACCESS),
};
