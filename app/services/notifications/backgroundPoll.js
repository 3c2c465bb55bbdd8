import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { api } from '../api';
import { logger } from '../logger';
import { tokenVault } from '../tokenVault';
import { displayNotifications } from './display';
import { planReminders } from './reminders';
import { systemTray } from './systemTray';

const TASK = 'poll-notifications';
const EVERY_MINUTES = 15;

async function poll() {
  const token = await tokenVault.read();
  // The app's own banner would go unseen, and count as shown.
  if (!token || (await systemTray.permission()) !== 'granted') return;
  const [inbox, prefs, activities] = await Promise.all([
    api.get('/me/notifications', { limit: 50 }, { token }),
    api.get('/me/notification-prefs', {}, { token }),
    api.get('/me/activities', { when: 'upcoming', limit: 100 }, { token }),
  ]);
  const unread = inbox.items.filter(({ readAt, isOutdated }) => !readAt && !isOutdated).reverse();
  await displayNotifications(unread.map((notification) => ({ ...notification, missed: true })));
  await systemTray.setBadge(inbox.unreadCount);
  await planReminders(prefs.reminders ? activities.items : []);
}

// At module scope, since the system runs the task without drawing the app.
defineTask(TASK, () =>
  poll().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** The system decides when the task runs, if at all. */
export const startBackgroundPoll = () =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(logger.warn);

export const stopBackgroundPoll = () => unregisterTaskAsync(TASK);
