import { randomUUID } from 'node:crypto';
import { members, signedIn, signedInViewers } from '../audiences.js';
import { row } from './row.js';

const eventTopic = ({ event }) => ({ topic: `event:${event.id}` });

export const FRAMES = {
  watch: [
    row(signedInViewers, eventTopic),
    row(members, ({ groupId }) => ({ topic: `chat:${groupId}` })),
  ],
  ping: row(signedIn),
  unwatch: row(signedIn, eventTopic),
  send: row(members, ({ groupId, text }) => ({ groupId, body: text })),
  ack: row(signedIn, () => ({ id: randomUUID() })),
};
