import { CODE_MINUTES } from '@activity-group-events/core/signIn.js';
import { HOUR_MS, MINUTE_MS } from '@activity-group-events/core/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

// What a sign-in under way is for. It is stored, so it outlasts a reload and reaches a new tab.
const PATH = 'pending-link';
const TAP = 'pending-tap';
const ADDRESS = 'pending-address';

const keep = (key, value, forMs) =>
  AsyncStorage.setItem(key, JSON.stringify({ value, until: Date.now() + forMs }));

async function readKept(key) {
  const kept = JSON.parse(await AsyncStorage.getItem(key));
  return kept?.until > Date.now() ? kept.value : null;
}

/** `tap` is `{name, input}`. It lapses, since whoever comes back tomorrow no longer expects it. */
export const keepDestination = (path, tap = null) =>
  Promise.all([AsyncStorage.setItem(PATH, path), keep(TAP, tap, HOUR_MS)]);

export async function readDestination() {
  const [path, tap] = await Promise.all([AsyncStorage.getItem(PATH), readKept(TAP)]);
  return { path, tap };
}

/** The address that a code is on its way to, or null. */
export const keepAwaitedAddress = (email) => keep(ADDRESS, email, CODE_MINUTES * MINUTE_MS);
export const readAwaitedAddress = () => readKept(ADDRESS);

export const clearDestination = () =>
  Promise.all([PATH, TAP, ADDRESS].map((key) => AsyncStorage.removeItem(key)));
