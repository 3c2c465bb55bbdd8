import { permission } from './permissions';

/** The tray and the scheduler. The app's handler decides on what arrives while it is open. */
export function notificationModules(device, { emitFrom }) {
  const isAndroid = device.platform === 'android';
  const { read, ask } = permission(device, 'notifications');
  const arriving = new Map();

  function show(request) {
    const notification = { request, date: Date.now() };
    arriving.set(request.identifier, notification);
    emitFrom('ExpoNotificationsHandlerModule', 'onHandleNotification', {
      id: request.identifier,
      notification,
    });
  }

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: read,
      // Android shows its prompt only to an app that has a channel.
      requestPermissionsAsync: () => (isAndroid && device.channels.size === 0 ? read() : ask()),
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => void device.channels.set(id, channel),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    ExpoPushTokenManager: {},
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, { data, ...text }, trigger) {
        if (isAndroid && !device.channels.has(trigger?.channelId)) {
          device.faults.push(`A notification outside the app's channels: ${text.title}`);
        }
        const content = {
          ...text,
          ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }),
        };
        if (trigger?.type === 'date')
          device.planned.set(identifier, { identifier, content, trigger });
        else show({ identifier, content, trigger });
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => [...device.planned.values()],
      cancelScheduledNotificationAsync: async (id) => void device.planned.delete(id),
    },
    ExpoNotificationsHandlerModule: {
      async handleNotificationAsync(id, { shouldShowBanner, shouldPlaySound }) {
        // Android shows no banner for a silent notification.
        const hasBanner = shouldShowBanner && (shouldPlaySound || !isAndroid);
        if (hasBanner && (await read()).granted) device.tray.set(id, arriving.get(id));
      },
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => device.lastTap,
      clearLastNotificationResponse: () => void (device.lastTap = null),
    },
    ExpoBadgeModule: {
      async setBadgeCountAsync(count) {
        device.badge = count;
        // As BadgeHelper.kt of expo-notifications does.
        if (isAndroid && count === 0) device.tray.clear();
        return true;
      },
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name) => void device.tasks.add(name),
      unregisterTaskAsync: async (name) => void device.tasks.delete(name),
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async (name) => device.tasks.has(name),
      notifyTaskFinishedAsync: async (_name, { result }) => void device.taskResults.push(result),
    },
  };
}
