import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const INSTALL_MARKER = 'signed-in-here';
// Background polling reads the token while the phone is locked.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vaultAt = (key) => ({
  // The iOS keychain outlives an uninstall; the marker does not.
  read: async () =>
    (await AsyncStorage.getItem(INSTALL_MARKER)) && SecureStore.getItemAsync(key, ACCESS),

  async write(token) {
    await SecureStore.setItemAsync(key, token, ACCESS);
    await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
  },

  clear: () => SecureStore.deleteItemAsync(key, ACCESS),
});

export const tokenVault = vaultAt('session-token');
export const endedVault = vaultAt('ended-tokens');
