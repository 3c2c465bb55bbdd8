import { onlineManager } from '@tanstack/react-query';
import { eraseQueue, hideQueue } from './chatQueue';
import { restoreClock } from '../stores/clock';
import { resetDiscover, restoreDiscover } from '../stores/discover';
import { hideBanner } from '../stores/inbox';
import { useSessionStore } from '../stores/session';
import { api } from './api';
import { clearCache, getCached, queryClient, setCached } from './cache';
import { keepEnded, reportEndedSessions } from './endedSessions';
import { continueEntry, enterAndReturn, forgetDestination } from './links';
import { logger } from './logger';
import { goHome } from './navigation';
import { stopBackgroundPoll } from './notifications/backgroundPoll';
import { showUnreadCount } from './notifications/display';
import { planReminders } from './notifications/reminders';
import { tokenVault } from './tokenVault';

export async function restoreSession() {
  const [token] = await Promise.all([
    tokenVault.read().catch(logger.error),
    restoreDiscover(),
    restoreClock(),
  ]);
  useSessionStore.setState({ restored: true, token: token ?? null });
  reportEndedSessions();
  onlineManager.subscribe((isOnline) => isOnline && reportEndedSessions());
}

async function enterWith(token) {
  useSessionStore.setState({ token });
  // What was fetched as a visitor lacks my memberships and RSVPs.
  queryClient.invalidateQueries();
  await continueEntry();
}

export async function startSession({ token, user }) {
  // A mailed link can be opened where someone is signed in already.
  if (useSessionStore.getState().token)
    await endSession({ keepsUnsent: getCached('/me')?.id === user.id });
  await tokenVault.write(token);
  setCached('/me', user);
  await enterWith(token);
}

/** Follows a sign-in that another tab has made, as it does when the mail's link opens there. */
export async function adoptStoredSession() {
  const token = await tokenVault.read().catch(logger.error);
  if (token && !useSessionStore.getState().token) await enterWith(token);
}

async function forgetPerson({ keepsUnsent }) {
  useSessionStore.setState({ token: null, refused: false });
  const tasks = [
    tokenVault.clear,
    clearCache,
    resetDiscover,
    // Someone whose session merely ran out gets their messages back when they sign in again.
    keepsUnsent ? hideQueue : eraseQueue,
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

/** The device forgets the person at once, and the server is told as soon as it can be. */
async function endSession({ keepsUnsent }) {
  await keepEnded(useSessionStore.getState().token).catch(logger.error);
  await forgetPerson({ keepsUnsent });
  reportEndedSessions();
}

export async function signOut() {
  await forgetDestination();
  await endSession({ keepsUnsent: false });
  goHome();
}

export async function deleteAccount() {
  await api.delete('/account');
  await signOut();
}

export async function endRefusedSession() {
  await forgetPerson({ keepsUnsent: true });
  await enterAndReturn();
}
