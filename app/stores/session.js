import { create } from 'zustand';

/** `refused` is set when the server turns the token down, until the session has been ended. */
export const useSessionStore = create(() => ({ restored: false, token: null, refused: false }));

export function markRefused(token) {
  // A late answer to an earlier session must not end the present one.
  if (token && token === useSessionStore.getState().token) {
    useSessionStore.setState({ refused: true });
  }
}
