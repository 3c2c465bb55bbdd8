import AsyncStorage from '@react-native-async-storage/async-storage';
import { useInboxStore } from '../../stores/inbox';
import { i18n } from '../../locales/i18n';
import { logger } from '../logger';
import { navigationRef } from '../navigation';
import { wasRemindedLocally } from './reminders';
import { storedList } from './storedList';
import { systemTray } from './systemTray';

const ASKED = 'asked-for-notifications';
const MOST_AT_ONCE = 3;
const MOST_REMEMBERED = 200;

const shown = storedList('shown-notifications');

// A chat entry keeps its id from message to message.
const keyOf = ({ id, createdAt }) => `${id} ${createdAt}`;

async function dropShownBefore(notifications) {
  const fresh = [];
  await shown.update(async (keys) => {
    for (const notification of notifications) {
      // A live one is never a repeat, though another browser tab may have noted it first.
      const isRepeat = notification.missed && keys.includes(keyOf(notification));
      if (!isRepeat && !(await wasRemindedLocally(notification))) fresh.push(notification);
    }
    return [...new Set([...keys, ...notifications.map(keyOf)])].slice(-MOST_REMEMBERED);
  });
  return fresh;
}

const summaryOf = (notifications) => ({
  id: 'summary',
  title: i18n.t('notifications:summary', { count: notifications.length }),
  body: notifications.at(-1).title,
  link: '/inbox',
});

function showInApp(banner) {
  // There it would only cover its own entry.
  const isInboxOpen = navigationRef.isReady() && navigationRef.getCurrentRoute().name === 'Inbox';
  if (!isInboxOpen) useInboxStore.setState({ banner });
}

/** Shows each notification once: through the system where that is allowed, or else in the app. */
export async function displayNotifications(notifications) {
  const fresh = await dropShownBefore(notifications);
  const allowed = (await systemTray.permission()) === 'granted';
  // The app's own banner has room for one.
  const room = allowed ? MOST_AT_ONCE : 1;
  for (const notification of fresh.length > room ? [summaryOf(fresh)] : fresh) {
    if (allowed) await systemTray.show(notification).catch(() => showInApp(notification));
    else showInApp(notification);
  }
}

/** On the bell, and on the app's icon. Null is for when nobody is signed in. */
export function showUnreadCount(unreadCount) {
  useInboxStore.setState({ unreadCount });
  systemTray.setBadge(unreadCount ?? 0).catch(logger.warn);
}

export async function readPermission() {
  useInboxStore.setState({ permission: await systemTray.permission() });
}

export const requestPermission = () => systemTray.ask().then(readPermission).catch(logger.warn);

/** Call after an action that news will follow, such as an RSVP. It asks once, and never throws. */
export async function askForNotifications() {
  try {
    if ((await systemTray.permission()) !== 'askable' || (await AsyncStorage.getItem(ASKED)))
      return;
    await AsyncStorage.setItem(ASKED, 'yes');
    await requestPermission();
  } catch (error) {
    logger.warn(error);
  }
}
