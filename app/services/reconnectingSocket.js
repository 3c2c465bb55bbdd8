const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;
const GREETING_TIMEOUT_MS = 15_000;
// A dead connection can look open for minutes, so silence is met with a ping, sooner after sending.
const SILENCE_MS = 15_000;
const SILENCE_AFTER_SENDING_MS = 2000;
const PING_TIMEOUT_MS = 4000;

/**
 * A WebSocket that is opened again whenever it closes or stops answering `ping`, until `stop()`.
 * `onClose` is told of every loss, with the close code where the server gave one.
 */
export function keepConnected(url, { ping, onOpen, onMessage, onClose }) {
  let current = null;
  let failures = 0;
  let isIdle = false;
  let timer;

  function expectAnswer(withinMs, otherwise) {
    clearTimeout(timer);
    isIdle = false;
    timer = setTimeout(otherwise, withinMs);
  }

  function probe() {
    current.send(ping);
    expectAnswer(PING_TIMEOUT_MS, retry);
  }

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
    expectAnswer(GREETING_TIMEOUT_MS, retry);
    current = new WebSocket(url);
    current.onopen = onOpen;
    current.onclose = retry;
    current.onmessage = ({ data }) => {
      expectAnswer(SILENCE_MS, probe);
      isIdle = true;
      failures = 0;
      onMessage(data);
    };
  }

  function send(text) {
    current.send(text);
    if (isIdle) expectAnswer(SILENCE_AFTER_SENDING_MS, probe);
  }

  function renew() {
    stop();
    onClose();
    open();
  }

  open();
  return { send, renew, stop };
}
