import { focusManager, onlineManager } from '@tanstack/react-query';
import { serverUrl } from '../config';
import { markRefused } from '../stores/session';
import { recheckConnectivity } from './connectivity';
import { keepConnected } from './reconnectingSocket';

const TOKEN_REFUSED = 4401;
const OUTAGE_PAUSE_MS = 2000;

const handlers = new Map();
const watchers = new Map();
let connection = null;
let isReady = false;
let outagePause = null;

function send(frame) {
  if (isReady) connection.send(JSON.stringify(frame));
  return isReady;
}

function on(type, handler) {
  if (!handlers.has(type)) handlers.set(type, new Set());
  handlers.get(type).add(handler);
  return () => void handlers.get(type).delete(handler);
}

/** Keeps a topic's frames coming, across reconnects, until everyone who asked has let go. */
function watch(topic) {
  watchers.set(topic, (watchers.get(topic) ?? 0) + 1);
  if (watchers.get(topic) === 1) send({ type: 'watch', topic });
  return () => {
    watchers.set(topic, watchers.get(topic) - 1);
    if (watchers.get(topic) > 0) return;
    watchers.delete(topic);
    send({ type: 'unwatch', topic });
  };
}

const emit = (frame) => handlers.get(frame.type)?.forEach((handler) => handler(frame));

/** Repeats what the server may not have taken. Handlers of `resend` do so for their own frames. */
function resend() {
  clearTimeout(outagePause);
  outagePause = null;
  for (const topic of watchers.keys()) send({ type: 'watch', topic });
  emit({ type: 'resend' });
}

function receive(data) {
  const frame = JSON.parse(data);
  // An outage is no refusal, so no handler hears of it.
  if (frame.type === 'error' && frame.code === 'unavailable') {
    outagePause ??= setTimeout(resend, OUTAGE_PAUSE_MS);
    return;
  }
  if (frame.type === 'ready') {
    isReady = true;
    resend();
  }
  emit(frame);
}

/** Stays connected as this person until the returned function is called. */
function connect(token) {
  const link = keepConnected(serverUrl('/ws').replace(/^http/, 'ws'), {
    ping: JSON.stringify({ type: 'ping' }),
    onOpen: () => link.send(JSON.stringify({ type: 'auth', token })),
    onMessage: receive,
    onClose(code) {
      isReady = false;
      if (code === TOKEN_REFUSED) markRefused(token);
      else recheckConnectivity();
    },
  });
  connection = link;

  // A socket that slept or changed networks can look open and be dead.
  const renew = (isBack) => isBack && link.renew();
  const stops = [focusManager.subscribe(renew), onlineManager.subscribe(renew)];

  return () => {
    stops.forEach((stop) => stop());
    link.stop();
    isReady = false;
  };
}

export const socket = { connect, on, send, watch };
