import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEMO_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

function findServer() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return globalThis.location.origin;
  // Under Expo's dev server, the demo runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEMO_PORT}`;
}

export const API_URL = findServer();

export const serverUrl = (path) => API_URL + path;
