import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { openSocket } from './socket.js';

export const LONDON = { lat: 51.5074, lng: -0.1278 };

/**
 * Calls the API over HTTP. `get`, `post`, `put`, `patch` and `delete` resolve to the body and fail
 * on a refusal; the same under `try` resolve to `{ status, body, headers }` whatever the answer.
 */
export function createClient(url, token) {
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const gotJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(text) : text,
    };
  }

  const client = { token, try: {}, socket: () => openSocket(url, token) };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client.try[verb] = (...args) => send(verb.toUpperCase(), ...args);
    client[verb] = async (...args) => {
      const { status, body } = await client.try[verb](...args);
      assert.ok(status < 300, `${verb} ${args[0]} answered ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }

  /** The items of every page of a list. */
  client.all = async (path) => {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await client.get(
        cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path,
      );
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  };
  return client;
}

/** Shortcuts for setting a scene on the demo server at `url`. All of it goes through the API. */
export function createScene(url) {
  const visitor = createClient(url);

  const scene = {
    url,
    visitor,
    now: async () =>
      new Date(Number((await visitor.try.get('/ping')).headers.get('x-server-time'))).toISOString(),
    /** The instant so many minutes from now, by the server's clock. */
    inMinutes: async (minutes) => addMinutes(await scene.now(), minutes),
    advance: async (advanceMinutes) => (await visitor.post('/demo/clock', { advanceMinutes })).now,
    mail: (to) => visitor.all(`/demo/mail?to=${encodeURIComponent(to)}`),

    /** A new signed-in person: a client with `id`, `email` and `name`. */
    async person(name = 'Sample Player', profile) {
      const email = `${randomUUID()}@example.com`;
      const { token, user } = await visitor.post('/auth/verify', { email, code: '000000' });
      const person = Object.assign(createClient(url, token), { id: user.id, email, name });
      await person.patch('/me', { displayName: name, interests: ['soccer'], ...profile });
      return person;
    },
    people: (count) =>
      Promise.all(Array.from({ length: count }, (_, n) => scene.person(`Player ${n + 1}`))),

    group: (owner, fields) =>
      owner.post('/groups', {
        name: 'Sample Kickabout',
        description: 'Friendly games.',
        activityTypes: ['soccer'],
        city: 'London',
        visibility: 'public',
        ...LONDON,
        ...fields,
      }),

    /** An event of two hours, by default three days from now. */
    async event(organizer, group, fields) {
      const startsAt = fields?.startsAt ?? (await scene.inMinutes(3 * DAY));
      return organizer.post(`/groups/${group.id}/events`, {
        title: 'Five-a-side',
        activityType: 'soccer',
        startsAt,
        endsAt: fields?.endsAt ?? addMinutes(startsAt, 2 * HOUR),
        venueLabel: 'Sample Park',
        lat: group.lat,
        lng: group.lng,
        ...fields,
      });
    },
  };
  return scene;
}
