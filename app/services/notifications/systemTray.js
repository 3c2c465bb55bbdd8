import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { colors } from '../../styles/theme';
import { i18n } from '../../locales/i18n';

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for permission only once there is a channel. On iOS this does nothing.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications:channel'),
    importance: Notifications.AndroidImportance.HIGH,
    lightColor: colors.magenta,
  });

function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function present({ id, title, body, link }, trigger) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link } },
    trigger: { ...trigger, channelId: CHANNEL },
  });
}

function onOpen(handler) {
  let lastTap;
  function open({ notification: { request, date } }) {
    // The tap that starts the app may be reported both ways.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    Notifications.clearLastNotificationResponse();
    handler({ id: request.identifier, link: request.content.data.link });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const startingTap = Notifications.getLastNotificationResponse();
  if (startingTap) open(startingTap);
  return () => subscription.remove();
}

/** The device's own notifications, each `{id, title, body, link}`. One id replaces itself. */
export const systemTray = {
  /** Resolves to 'granted', 'askable' or 'blocked'. */
  permission: () => Notifications.getPermissionsAsync().then(toPermission),
  ask: () => openChannel().then(() => Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  show: (notification) => present(notification),
  onOpen,
  // Android's launchers take the badge from the tray, and there a count of 0 would empty the tray.
  setBadge: async (count) => Platform.OS === 'ios' && Notifications.setBadgeCountAsync(count),
  /** Notifications for later, which show also while the app is closed. */
  planner: {
    add: (notification, date) =>
      present(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),
    remove: Notifications.cancelScheduledNotificationAsync,
    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  },
};
