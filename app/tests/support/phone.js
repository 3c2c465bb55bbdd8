import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { format } from 'node:util';
import { createDevice, installDevice } from './device';
import { newProcess } from './runtime';
import { createView } from './view';

const PATIENCE_MS = 60_000;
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
  const until = (check) =>
    global.outside
      .eventually(async () => {
        await pause(POLL_MS);
        running.view?.layOut();
        return check();
      }, PATIENCE_MS)
      .catch((error) => {
        throw new Error(`${error.message}\n\nOn screen: ${running.view?.text().join(' | ')}`);
      });

  const find = (...query) => until(() => running.view.find(...query));
  const navigation = () => require('../../services/navigation');

  const phone = {
    device,
    until,

    /** A cold start, from the icon or from a link. */
    launch(url = null) {
      const App = start();
      require('react-native').Linking.getInitialURL = () => pause(url ? SLOW_LINK_MS : 0, url);
      running.view = createView(App, device.faults);
    },

    async close() {
      running?.view?.unmount();
      await nextTurn();
      running?.life.abort();
      running = null;
    },

    see: (text) => find('Text', text),
    text: () => running.view.text(),
    /** The native views of one kind, such as 'Modal'. */
    views: (type) => running.view.natives((node) => node.type === type),

    async tap(name, role = 'button') {
      const control = await find('Role', role, { name, disabled: false, busy: false });
      control.props.onClick({ nativeEvent: {} });
    },
    labelled: (label) => find('LabelText', label),

    async type(label, text) {
      (await phone.labelled(label)).props.onChangeText(text);
    },
    openLink: (url) => running.emit('url', { url }),
    pressBack: () => running.emit('hardwareBackPress', {}),

    route: () => navigation().navigationRef.current?.getCurrentRoute(),
    goHome: () => navigation().goHome(),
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
