import { once } from 'node:events';
import WebSocket from 'ws';
import { eventually } from './eventually.js';

/** A socket that has sent its token and got an answer. `frames` holds all that has arrived. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const frames = [];
  const taken = new Set();
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => {});

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  send({ type: 'auth', token });
  await once(socket, 'message');

  return {
    frames,
    send,
    /** Resolves to the close code. */
    closed,
    close: () => socket.terminate(),
    /** The first frame of the type that `matches` and that no earlier call returned. */
    next: (type, matches = () => true) =>
      eventually(() => {
        const frame = frames.find((f) => f.type === type && !taken.has(f) && matches(f));
        if (!frame) throw new Error(`No such "${type}" frame in ${JSON.stringify(frames)}`);
        taken.add(frame);
        return frame;
      }),
  };
}
