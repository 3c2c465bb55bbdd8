const BEATS = 4;

/**
 * Drops a connection that has answered nothing for `silenceMs`, busy or idle. A frozen one is never
 * closed by the other side, and TCP would take hours to notice. Beats are counted, not time, so a
 * process that was itself held up blames nobody. `isExcused()` allows a statement any time.
 */
export function watchHeartbeat(client, { silenceMs, isExcused }) {
  const { stream } = client.connection;
  let bytesRead = stream.bytesRead;
  let silentBeats = 0;

  function beat() {
    silentBeats = stream.bytesRead > bytesRead || isExcused?.() ? 0 : silentBeats + 1;
    bytesRead = stream.bytesRead;
    // An empty statement is answered even inside a failed transaction.
    if (silentBeats === 1) client.query(';').catch(() => {});
    if (silentBeats < BEATS) return;
    const error = new Error(`The connection was silent for ${silenceMs / 1000} s.`);
    stream.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  }

  const timer = setInterval(beat, silenceMs / BEATS).unref();
  client.once('end', () => clearInterval(timer));
}
