import { getRandomValues } from 'expo-crypto';

/** A random UUID. Browsers have no `randomUUID` on plain HTTP, which the demo uses on a network. */
export function newId() {
  const bytes = [...getRandomValues(new Uint8Array(16))];
  const hex = bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
