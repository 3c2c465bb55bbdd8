const isShown = (element) =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

/** The buttons that led to the screens now open, the latest last. */
let openers = [];

function focusScreen() {
  const screen = [...document.querySelectorAll('main')].findLast(isShown);
  if (!screen) return;
  // Left focusable, it would take every click's focus, and the arrow keys would stop scrolling.
  screen.tabIndex = -1;
  screen.addEventListener('blur', () => screen.removeAttribute('tabindex'), { once: true });
  screen.focus({ preventScroll: true });
}

document.addEventListener('focusin', ({ target }) => {
  if (!target.matches('button')) return;
  openers = [...openers.filter((opener) => opener.isConnected && opener !== target), target];
});

/** After navigation, the focus goes back to what opened the closed screen, or into the new one. */
export function moveFocus() {
  requestAnimationFrame(() => {
    const focused = document.activeElement;
    if (focused !== document.body && isShown(focused)) return;
    const opener = openers.findLast(isShown);
    if (opener) opener.focus({ preventScroll: true });
    else focusScreen();
  });
}
