import { format } from 'node:util';

const FRAME = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } }, persist() {} };

function textsOf(node, parent) {
  if (typeof node === 'string') return [{ text: node, isBare: !/Text|TSpan/.test(parent.type) }];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) => textsOf(child, node));
}

/** Draws the app on React's own schedule, since replies and frames come when they come. */
export function createView(App, faults) {
  const { within } = require('@testing-library/react-native/pure');
  const renderer = require('react-test-renderer').create(require('react').createElement(App), {
    unstable_isConcurrent: true,
  });
  const laidOut = new WeakSet();
  const natives = (test) =>
    renderer.toJSON() ? renderer.root.findAll((n) => typeof n.type === 'string' && test(n)) : [];

  return {
    natives,
    /** Draws what an input event changes before the next one can come, as a phone does. */
    input: renderer.unstable_flushSync,
    gestures: () =>
      renderer.root
        .findAll(({ props }) => props.gesture)
        .flatMap(({ props }) => props.gesture.toGestureArray()),
    unmount: () => renderer.unstable_flushSync(() => renderer.unmount()),
    text: () => textsOf(renderer.toJSON()).map(({ text }) => text),

    /** The native side's part: it sizes each new view, readies maps, and refuses text outside a `Text`. */
    layOut() {
      for (const view of natives((node) => !laidOut.has(node))) {
        if (view.props.onLayout || view.props.onMapReady) laidOut.add(view);
        view.props.onLayout?.(FRAME);
        view.props.onMapReady?.();
      }
      for (const { text, isBare } of textsOf(renderer.toJSON())) {
        if (isBare) faults.push(`Text outside a <Text>: "${text}"`);
      }
    },

    /** The last match that is not hidden, which is the one on top. */
    find(by, ...query) {
      const found = within(renderer.root)[`queryAllBy${by}`](...query);
      if (found.length === 0) throw new Error(format('Nothing matches by %s:', by, ...query));
      return found.at(-1);
    },
  };
}
