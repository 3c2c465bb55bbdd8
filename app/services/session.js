import { useSessionStore } from '../stores/session';
import { api } from './api';
import { clearCache, queryClient, setCached } from './cache';
import { continueEntry, enterAndReturn, forgetDestination } from './links';
import { logger } from './logger';
import { goHome } from './navigation';
import { tokenVault } from './tokenVault';

const cleanUps = [];

/** Registers something to remove from the device when a session ends: by choice, or `refused`. */
export const onSignOut = (cleanUp) => void cleanUps.push(cleanUp);

export async function restoreSession() {
  const token = await tokenVault.read().catch(logger.error);
  useSessionStore.setState({ restored: true, token: token ?? null });
}

export async function startSession({ token, user }) {
  await tokenVault.write(token);
  setCached('/me', user);
  useSessionStore.setState({ token });
  // What was fetched as a visitor lacks my memberships and RSVPs.
  queryClient.invalidateQueries();
  await continueEntry();
}

async function forgetPerson({ refused }) {
  useSessionStore.setState({ token: null, refused: false });
  const tasks = [
    tokenVault.clear,
    clearCache,
    ...cleanUps.map((cleanUp) => () => cleanUp({ refused })),
  ];
  await Promise.all(tasks.map((task) => Promise.resolve().then(task).catch(logger.error)));
}

async function leave() {
  await forgetDestination();
  await forgetPerson({ refused: false });
  goHome();
}

export async function signOut() {
  // The device forgets the person even when the server cannot be told.
  api.post('/auth/sign-out').catch(logger.warn);
  await leave();
}

export async function deleteAccount() {
  await api.delete('/account');
  await leave();
}

export async function endRefusedSession() {
  await forgetPerson({ refused: true });
  await enterAndReturn();
}
