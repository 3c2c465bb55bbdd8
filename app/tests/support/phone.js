import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { format } from 'node:util';
import { createDevice, installDevice } from './device';
import { newProcess } from './runtime';
import { createView } from './view';

// Patience is counted in looks, since compiling a screen can hold up everything for a long time.
const MOST_LOOKS = 1200;
const POLL_MS = 50;
// A phone that is starting up may take this long to say which link it was started by.
const SLOW_LINK_MS = 400;

const phones = [];

// Any error or warning that is logged fails the test, but for a request overtaken by a sign-out.
const noteFault = (...said) => {
  if (said[0]?.status !== 401) phones.at(-1)?.device.faults.push(format(...said));
};
Object.assign(console, { error: noteFault, warn: noteFault, debug() {} });

afterEach(async () => {
  for (const phone of phones) await phone.close();
  expect(phones.splice(0).flatMap(({ device }) => device.faults)).toEqual([]);
});

/** A phone with the app installed and closed. */
export function createPhone(options = {}) {
  const device = createDevice(options);
  let running = null;

  function start() {
    const life = new AbortController();
    newProcess(life.signal);
    running = { life, ...installDevice(device, life.signal) };
    return require('../../App').App;
  }

  /** Resolves to what `check` gives, once it stops throwing. */
  async function until(check) {
    for (let looks = 1; ; looks++) {
      await pause(POLL_MS);
      running.view?.layOut();
      try {
        return await check();
      } catch ({ message }) {
        if (looks < MOST_LOOKS) continue;
        throw new Error(`${message}\n\nOn screen: ${running.view?.text().join(' | ')}`);
      }
    }
  }

  const find = (...query) => until(() => running.view.find(...query));
  const navigation = () => require('../../services/navigation');

  const phone = {
    device,
    until,

    /** A cold start, from the icon or from a link. */
    launch(url = null) {
      const App = start();
      require('react-native').Linking.getInitialURL = () =>
        new Promise((resolve) => setTimeout(resolve, url ? SLOW_LINK_MS : 0, url));
      running.view = createView(App, device.faults);
    },

    async close() {
      running?.view?.unmount();
      running?.life.abort();
      running = null;
      // Promises that were already settled run to their end, before another process starts.
      await nextTurn();
    },

    see: (text) => find('Text', text),
    text: () => running.view.text(),
    /** The native views of one kind, such as 'Modal'. */
    views: (type) => running.view.natives((node) => node.type === type),

    fire: (view, handler, event) => running.view.input(() => void view.props[handler](event)),

    async tap(name, role = 'button') {
      const control = await find('Role', role, { name, disabled: false, busy: false });
      phone.fire(control, 'onClick', { nativeEvent: {} });
    },
    labelled: (label) => find('LabelText', label),

    async type(label, text) {
      phone.fire(await phone.labelled(label), 'onChangeText', text);
    },

    /** A finger that comes down on the topmost view that can be dragged, and moves through `points`. */
    drag(...points) {
      // On import it would have the testing library add hooks of its own.
      process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
      const { fireGestureHandler } = require('react-native-gesture-handler/jest-utils');
      const pan = running.view.gestures().findLast((one) => one.handlerName.startsWith('Pan'));
      running.view.input(() => fireGestureHandler(pan, points));
    },

    openLink: (url) => running.emit('url', { url }),
    pressBack: () => running.emit('hardwareBackPress', {}),

    route: () => navigation().navigationRef.current?.getCurrentRoute(),
    goBack: () => navigation().goBack(),
    isLoading: () => require('../../services/cache').queryClient.isFetching() > 0,

    trayTitles: () => [...device.tray.values()].map(({ request }) => request.content.title),

    /** Starts the app if it is closed, as the system does. */
    tapNotification(title) {
      const notification = [...device.tray.values()][phone.trayTitles().indexOf(title)];
      const tap = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
      device.tray.delete(notification.request.identifier);
      device.lastTap = tap;
      if (!running) return phone.launch();
      running.emitFrom('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', tap);
    },

    /** Runs the closed app's background task, which draws nothing. */
    async wake() {
      start();
      const [taskName] = device.tasks;
      const finished = device.taskResults.length;
      running.emitFrom('ExpoTaskManager', 'TaskManager.executeTask', {
        executionInfo: { taskName },
      });
      await until(() => expect(device.taskResults).toHaveLength(finished + 1));
      await phone.close();
    },
  };
  phones.push(phone);
  return phone;
}
