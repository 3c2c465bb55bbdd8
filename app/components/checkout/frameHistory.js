/* global window */

// Every page that a frame goes on to is a step in the browser's history. When the frame is removed,
// Firefox drops those steps. Chromium and WebKit keep them, and Back would stick on each.

/**
 * Gives a frame's steps a history entry of their own, and calls `onBack` if the person goes back
 * past it. `release()` stops that. `rewind()`, once the frame is gone, returns to the entry before.
 */
export function fenceFrameHistory(onBack) {
  const { history, navigation, navigator } = window;
  const state = { ...history.state, isBeforeFrame: false };
  const key = navigation?.currentEntry.key;
  history.replaceState({ ...state, isBeforeFrame: true }, '');
  history.pushState(state, '');
  const lengthAtStart = history.length;
  let hasGoneBack = false;

  function noticeBack(event) {
    if (!event.state?.isBeforeFrame) return;
    hasGoneBack = true;
    onBack();
  }
  window.addEventListener('popstate', noticeBack);

  return {
    release: () => window.removeEventListener('popstate', noticeBack),
    rewind() {
      if (hasGoneBack) return;
      // If the person goes elsewhere meanwhile, the browser calls this off, as it should.
      if (navigation) return void navigation.traverseTo(key).committed.catch(() => {});
      // Older Firefox's `history.length` goes on counting the dropped steps for a while.
      if (navigator.userAgent.includes('Firefox/')) return history.back();
      // Older WebKit's steps are counted. A new entry cuts off any that the person went back over.
      history.pushState(state, '');
      history.go(lengthAtStart - history.length - 1);
    },
  };
}
