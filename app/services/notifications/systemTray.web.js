const PERMISSIONS = { granted: 'granted', default: 'askable' };

const openHandlers = new Set();

/** Rejects in phone browsers, which show notifications only from a service worker. */
async function show({ id, title, body, link }) {
  const shown = new globalThis.Notification(title, { body, tag: id });
  shown.onclick = () => {
    globalThis.focus();
    shown.close();
    openHandlers.forEach((handler) => handler({ id, link }));
  };
}

function onOpen(handler) {
  openHandlers.add(handler);
  return () => void openHandlers.delete(handler);
}

/** A page can neither open the browser's settings nor plan a notification for later. */
export const systemTray = {
  permission: async () => PERMISSIONS[globalThis.Notification?.permission] ?? 'blocked',
  ask: () => globalThis.Notification.requestPermission(),
  openSettings: null,
  show,
  onOpen,
  setBadge: async (count) => globalThis.navigator.setAppBadge?.(count),
  planner: null,
};
