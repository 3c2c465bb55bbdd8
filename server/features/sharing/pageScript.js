/* global window, document */
import { createHash } from 'node:crypto';

/**
 * Runs in the browser, ahead of the app. It leaves in `window.linkPage`: the API `path` of what the
 * link leads to; the `replies` that have come; the name of the action that was `tapped`; and
 * `pressedUntil`, a time before which a press may still become a tap.
 */
function beforeTheApp() {
  const CLICK_LAG_MS = 300;
  const { path } = document.currentScript.dataset;
  const page = (window.linkPage = { path, replies: [], tapped: null, pressedUntil: 0 });
  const button = document.querySelector('#summary button');

  button?.addEventListener('pointerdown', () => (page.pressedUntil = Infinity));
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) {
    button?.addEventListener(type, () => {
      page.pressedUntil = Math.min(page.pressedUntil, Date.now() + CLICK_LAG_MS);
    });
  }
  button?.addEventListener('click', () => {
    page.tapped = button.name;
    button.textContent = 'One moment…';
  });

  const token = localStorage.getItem('session-token');
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  async function fetchEarly(address) {
    const reply = await fetch(address, { headers });
    if (!reply.ok) return;
    const clockAheadMs = Number(reply.headers.get('x-server-time')) - Date.now();
    const data = await reply.json();
    page.replies.push({ path: address, data, clockAheadMs });
    if (button && (data.group ?? data)[button.dataset.mine]) {
      page.tapped = null;
      button.style.visibility = 'hidden';
    }
  }

  function prepare() {
    // The app asks again for whatever fails here, and says why.
    Promise.allSettled([path, '/config', ...(token ? ['/me'] : [])].map(fetchEarly));
    // A page's first date is slow to format, and there is nothing else to do while the app comes.
    new Intl.DateTimeFormat().format();
  }
  // A timer set in the next frame runs after the summary has been painted.
  window.requestAnimationFrame(() => setTimeout(prepare));
}

export const PAGE_SCRIPT = `(${beforeTheApp})()`;

/** By which the content policy allows this one script inside the page. */
export const PAGE_SCRIPT_HASH = `'sha256-${createHash('sha256').update(PAGE_SCRIPT).digest('base64')}'`;
