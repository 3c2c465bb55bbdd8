const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;
const GREETING_TIMEOUT_MS = 15_000;

/**
 * A WebSocket that is opened again whenever it closes, until `stop()`. `onClose` is told of every
 * loss, with the close code where the server gave one.
 */
export function keepConnected(url, { onOpen, onMessage, onClose }) {
  let current = null;
  let failures = 0;
  let timer;

  function stop() {
    clearTimeout(timer);
    if (!current) return;
    current.onopen = current.onmessage = current.onclose = null;
    current.close();
    current = null;
  }

  function retry({ code } = {}) {
    stop();
    const delay = Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS);
    // Spread out, so that a restarted server is not met by every phone at once.
    timer = setTimeout(open, delay * (0.5 + Math.random() / 2));
    onClose(code);
  }

  function open() {
    timer = setTimeout(retry, GREETING_TIMEOUT_MS);
    current = new WebSocket(url);
    current.onopen = onOpen;
    current.onclose = retry;
    current.onmessage = ({ data }) => {
      clearTimeout(timer);
      failures = 0;
      onMessage(data);
    };
  }

  function renew() {
    stop();
    onClose();
    open();
  }

  open();
  return { send: (text) => current.send(text), renew, stop };
}
