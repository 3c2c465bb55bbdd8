import { format } from 'node:util';
import { newProcess } from './runtime';
import { createDevice, installDevice } from './device';

const PATIENCE = { timeout: Number(process.env.PATIENCE ?? 30_000), interval: 100 };
const FRAME = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } } };
const DEFAULT_TAP = 'expo.modules.notifications.actions.DEFAULT';

const phones = [];

afterEach(() => {
  const used = phones.splice(0);
  used.forEach((phone) => phone.close());
  jest.restoreAllMocks();
  expect(used.flatMap(({ device }) => device.faults)).toEqual([]);
});

function textsOf(node, parent) {
  if (typeof node === 'string') return [{ text: node, isBare: !/Text|TSpan/.test(parent.type) }];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) => textsOf(child, node));
}

/** A phone with the app installed. Any error or warning that the app logs fails the test. */
export function createPhone(options = {}) {
  const device = createDevice(options);
  const laidOut = new WeakSet();
  let running = null;

  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...said) => device.faults.push(format(...said)));
  }
  jest.spyOn(console, 'debug').mockImplementation(() => {});

  function start() {
    const process = new AbortController();
    newProcess(process.signal);
    running = { process, ...installDevice(device, process.signal) };
    return require('../../App').App;
  }

  /** Does the native side's part of drawing: tells each new view its size, and refuses bare text. */
  function draw() {
    const { screen } = running.library;
    const isNew = (node) =>
      typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node);
    for (const view of screen.UNSAFE_root.findAll(isNew)) {
      laidOut.add(view);
      view.props.onLayout({ ...FRAME, persist() {} });
    }
    for (const { text, isBare } of textsOf(screen.toJSON())) {
      if (isBare) device.faults.push(`Text outside a <Text>: "${text}"`);
    }
  }

  const until = (check) =>
    running.library.waitFor(
      () => {
        draw();
        return check(running.library.screen);
      },
      { ...PATIENCE, onTimeout: withScreenText },
    );

  function withScreenText(error) {
    const shown = textsOf(running.library.screen.toJSON()).map(({ text }) => text);
    return Object.assign(error, { message: `${error.message}\n\nOn screen: ${shown.join(' | ')}` });
  }

  /** The last match, which is the one on top. */
  const find = (by, ...query) =>
    until((screen) => {
      const found = screen[`queryAllBy${by}`](...query).at(-1);
      if (!found) throw new Error(format('Nothing has the %s', by, ...query));
      return found;
    });

  const phone = {
    device,
    until,

    /** A cold start, from the icon or from a link. */
    launch(url = null) {
      const App = start();
      require('react-native').Linking.getInitialURL.mockResolvedValue(url);
      running.library = require('@testing-library/react-native/pure');
      running.library.render(require('react').createElement(App));
    },

    close() {
      running?.library?.cleanup();
      running?.process.abort();
      running = null;
    },

    see: (text) => find('Text', text),
    has: (text) => running.library.screen.queryAllByText(text).length > 0,

    async tap(name, role = 'button') {
      running.library.fireEvent.press(
        await find('Role', role, { name, disabled: false, busy: false }),
      );
    },

    async type(label, text) {
      running.library.fireEvent.changeText(await find('LabelText', label), text);
    },

    openLink: (url) => running.emit('url', { url }),
    pressBack: () => running.emit('hardwareBackPress', {}),

    /** The route that is on top, and whether it has all that it asked the server for. */
    route: () => require('../../services/navigation').navigationRef.getCurrentRoute(),
    goHome: () => require('../../services/navigation').goHome(),
    isLoading: () => require('../../services/cache').queryClient.isFetching() > 0,

    trayTitles: () => [...device.tray.values()].map(({ request }) => request.content.title),

    /** Starts the app if it is closed, as the system does. */
    tapNotification(title) {
      const notification = [...device.tray.values()][phone.trayTitles().indexOf(title)];
      device.tray.delete(notification.request.identifier);
      device.lastTap = { notification, actionIdentifier: DEFAULT_TAP };
      if (!running) return phone.launch();
      running.emitFrom(
        'ExpoNotificationsEmitter',
        'onDidReceiveNotificationResponse',
        device.lastTap,
      );
    },

    /** Runs the background task of the closed app, which draws nothing. */
    async wake() {
      start();
      const [taskName] = device.tasks;
      const finished = device.taskResults.length;
      running.emitFrom('ExpoTaskManager', 'TaskManager.executeTask', {
        executionInfo: { taskName },
      });
      const { waitFor } = require('@testing-library/react-native/pure');
      await waitFor(() => expect(device.taskResults).toHaveLength(finished + 1), PATIENCE);
      phone.close();
    },
  };
  phones.push(phone);
  return phone;
}
