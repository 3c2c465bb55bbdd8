import * as z from 'zod';
import { badInput, conflict, Refusal, SERVER_FAULT } from '#core/refusal.js';
import { fieldMessages, id } from '#core/schemas/fields.js';
import { isUnavailable, UNAVAILABLE } from './database/outage.js';
import { gatherWrites } from './gatherWrites.js';

const AUTH_WITHIN_MS = 10_000;
const MAX_UNSENT_BYTES = 1 << 20;
const MAX_QUEUED_FRAMES = 500;
const MAX_WATCHED = 50;
const UNAUTHORIZED = 4401;

const watchFrame = z.object({
  topic: z
    .string()
    .transform((topic) => topic.split(':'))
    .pipe(z.tuple([z.string(), id])),
});

function createIndex() {
  const sets = new Map();
  return {
    get: (key) => [...(sets.get(key) ?? [])],
    /** Those of the keys that have a connection here; all of them for `null`. */
    present: (keys) => keys?.filter((key) => sets.has(key)) ?? [...sets.keys()],
    add: (key, connection) => sets.set(key, (sets.get(key) ?? new Set()).add(connection)),
    remove(key, connection) {
      sets.get(key)?.delete(connection);
      if (sets.get(key)?.size === 0) sets.delete(key);
    },
  };
}

/** This process's open sockets, by person and by watched topic. Features add frames and topics. */
export function createSockets(log) {
  const people = createIndex();
  const topics = new Map();
  const frames = new Map();
  const readyHandlers = [];
  const guards = [];

  function unwatch(connection, kind, itemId) {
    connection.watched.delete(`${kind}:${itemId}`);
    topics.get(kind)?.watchers.remove(itemId, connection);
  }

  async function watch(connection, { topic: [kind, itemId] }) {
    const topic = topics.get(kind);
    if (!topic) throw badInput({ topic: 'There is no such topic.' });
    if (connection.watched.size >= MAX_WATCHED) {
      throw conflict('too_many_topics', `One connection watches at most ${MAX_WATCHED} topics.`);
    }
    await topic.authorize(connection.userId, itemId);
    if (connection.closed) return;
    connection.watched.set(`${kind}:${itemId}`, {});
    topic.watchers.add(itemId, connection);
    await topic.onWatch?.(connection, itemId);
  }

  // Browsers cannot send the protocol's own ping.
  frames.set('ping', { schema: z.object({}), handle: ({ send }) => send({ type: 'pong' }) });
  frames.set('watch', { schema: watchFrame, handle: watch });
  frames.set('unwatch', {
    schema: watchFrame,
    handle: (connection, { topic }) => unwatch(connection, ...topic),
  });

  async function signIn(connection, frame, authenticate) {
    const token = frame?.type === 'auth' && typeof frame.token === 'string' && frame.token;
    const session = token && (await authenticate(token));
    if (!session) return connection.refuse();
    if (connection.closed) return;
    Object.assign(connection, session);
    people.add(connection.userId, connection);
    connection.send({ type: 'ready' });
    for (const handler of readyHandlers) await handler(connection);
  }

  function dispatch(connection, frame) {
    for (const guard of guards) guard(connection);
    const handler = frames.get(frame?.type);
    if (!handler) throw badInput({ type: 'Send JSON with a known "type".' });
    const { data, error } = handler.schema.safeParse(frame);
    if (error) throw badInput(fieldMessages(error.issues));
    return handler.handle(connection, data);
  }

  function explain(error) {
    if (error instanceof Refusal) return error;
    if (isUnavailable(error)) return UNAVAILABLE;
    log.error({ err: error }, 'A frame could not be handled');
    return SERVER_FAULT;
  }

  async function receive(connection, data, authenticate) {
    if (connection.dismissed) return;
    let frame;
    try {
      frame = JSON.parse(data);
    } catch {
      frame = null;
    }
    try {
      if (connection.userId) await dispatch(connection, frame);
      else await signIn(connection, frame, authenticate);
    } catch (error) {
      const { code, message } = explain(error);
      const about = { clientId: frame?.clientId, topic: frame?.topic };
      connection.send({ type: 'error', code, message, ...error.details, ...about });
    }
  }

  return {
    people,
    tellEveryone(frame) {
      for (const connection of people.present(null).flatMap(people.get)) connection.send(frame);
    },
    frameTypes: () => [...frames.keys()],
    /** `handle(connection, frame)` runs for each valid frame of the type, in order of arrival. */
    onFrame: (type, schema, handle) => frames.set(type, { schema, handle }),
    onReady: (handler) => readyHandlers.push(handler),
    /** `guard(connection)` runs before each frame, and refuses it by throwing. */
    guardFrames: (guard) => guards.push(guard),
    /** Lets clients watch `kind:<id>` when `authorize(userId, id)` does not throw. */
    addTopic(kind, { authorize, onWatch }) {
      const watchers = createIndex();
      topics.set(kind, { authorize, onWatch, watchers });
      return { ...watchers, remove: (itemId, connection) => unwatch(connection, kind, itemId) };
    },

    /** Takes over a new WebSocket. `authenticate(token)` resolves to its session, or to null. */
    accept(socket, request, authenticate) {
      const connection = createConnection(socket, request.socket);
      const deadline = setTimeout(() => connection.userId || connection.close(), AUTH_WITHIN_MS);
      let turn = Promise.resolve();
      let queued = 0;
      socket.on('message', (data) => {
        if (++queued > MAX_QUEUED_FRAMES) return socket.terminate();
        turn = turn.then(() => receive(connection, data, authenticate)).then(() => queued--);
      });

      function forget() {
        clearTimeout(deadline);
        connection.closed = true;
        people.remove(connection.userId, connection);
        for (const topic of connection.watched.keys()) unwatch(connection, ...topic.split(':'));
      }
      socket.on('close', forget);
      // A client can ignore the close frame and go on sending, so nothing more is handled.
      connection.close = (code) => {
        connection.dismissed = true;
        forget();
        turn.then(() => socket.close(code));
      };
    },
  };
}

function createConnection(socket, tcpSocket) {
  const connection = {
    userId: null,
    closed: false,
    /** By topic: a place for what its feature remembers of this watcher. */
    watched: new Map(),
    /** Takes a frame, or its JSON when many get the same one. */
    send(frame) {
      // A reader this far behind catches up faster by reconnecting.
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
      gatherWrites(tcpSocket);
      socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
    },
    refuse() {
      connection.send({ type: 'error', code: 'unauthorized', message: 'Sign in to continue.' });
      connection.close(UNAUTHORIZED);
    },
  };
  return connection;
}
