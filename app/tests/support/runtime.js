// Node has these, and Hermes or React Native may not.
const MISSING = [
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [global, 'crypto MessageEvent'],
];
for (const [owner, names] of MISSING) for (const name of names.split(' ')) delete owner[name];

Object.assign(global.navigator ?? (global.navigator = {}), { product: 'ReactNative' });

// React notes a stack for every element that it makes, and Jest has them a hundred frames deep.
// jest-expo finds its mocks by the stack, and needs the first few.
Error.stackTraceLimit = 10;

global.IS_REACT_ACT_ENVIRONMENT = false;

// Views that only the native side can draw or measure.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(800),
    measureFirstChildLayout: measure(800),
    measureItemLayout: measure(80),
  };
});
require('react-native-gesture-handler/jestSetup');

// React works in immediates, which would otherwise carry a closed app on into the next test.
const TIMERS = {
  setTimeout: { start: setTimeout, cancel: clearTimeout },
  setInterval: { start: setInterval, cancel: clearInterval },
  setImmediate: { start: setImmediate, cancel: clearImmediate },
};

/** Forgets every loaded module, as a new process would. Its timers end when `signal` aborts. */
export function newProcess(signal) {
  jest.resetModules();
  // Compiled for Jest, a worklet holds this whole module, and Reanimated searches plain objects.
  Object.setPrototypeOf(require('react-native'), null);
  const cancels = [];
  for (const [name, { start, cancel }] of Object.entries(TIMERS)) {
    global[name] = (...args) => {
      if (signal.aborted) return undefined;
      const timer = start(...args);
      cancels.push(() => cancel(timer));
      return timer;
    };
  }
  signal.addEventListener('abort', () => cancels.forEach((cancel) => cancel()));
}
