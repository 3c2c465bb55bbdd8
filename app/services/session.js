import { eraseQueue, hideQueue } from './chatQueue';
import { resetDiscover, restoreDiscover } from '../stores/discover';
import { hideBanner } from '../stores/inbox';
import { useSessionStore } from '../stores/session';
import { api } from './api';
import { clearCache, getCached, queryClient, setCached } from './cache';
import { continueEntry, enterAndReturn, forgetDestination } from './links';
import { logger } from './logger';
import { goHome } from './navigation';
import { stopBackgroundPoll } from './notifications/backgroundPoll';
import { showUnreadCount } from './notifications/display';
import { planReminders } from './notifications/reminders';
import { tokenVault } from './tokenVault';

export async function restoreSession() {
  const [token] = await Promise.all([tokenVault.read().catch(logger.error), restoreDiscover()]);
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
    resetDiscover,
    // Someone whose session merely ran out gets their messages back when they sign in again.
    refused ? hideQueue : eraseQueue,
    // What has been shown stays in the tray: tapping it leads through sign-in to its item.
    hideBanner,
    () => showUnreadCount(null),
    () => planReminders([]),
    stopBackgroundPoll,
  ];
  await Promise.all(tasks.map((task) => Promise.resolve().then(task).catch(logger.error)));
}

/** A phone's backup brings back the saved data without the token, and so may a cut-off sign-out. */
export async function forgetStrayData() {
  if (!useSessionStore.getState().token && getCached('/me')) await clearCache();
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
