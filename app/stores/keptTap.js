import { create } from 'zustand';

// Long enough for the screen to take it, and too short for it to fire on another.
const KEPT_MS = 1000;

/** The name of the action that was tapped on a share link's page, before the app could act. */
export const useKeptTapStore = create(() => ({ name: null }));

export const dropKeptTap = () => useKeptTapStore.setState({ name: null });

export function keepTap(name) {
  useKeptTapStore.setState({ name });
  setTimeout(dropKeptTap, KEPT_MS);
}
