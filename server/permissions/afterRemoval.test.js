import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, HOUR } from '#core/time.js';
import { say } from '#testing/community.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { requestOf, ROUTES } from './table/index.js';
import { buildWorld } from './world.js';

const server = await startTestServer();

/** In all that is changed or written once the person has lost access. */
const SINCE = 'Since-then';

/** Gives the person a part in each kind of thing, and resolves to the paths of those things. */
async function takePart({ make, event, listing, post }, person) {
  const [paidEvent, calledOff, slot] = [
    await make.event({ priceCents: 500 }),
    await make.event(),
    await make.slot(),
  ];
  for (const { id } of [event, calledOff]) await person.put(`/events/${id}/rsvp`);
  await buy(person, 'event', paidEvent);
  await buy(person, 'listing', listing);
  await buy(person, 'experience', slot);
  await person.try.post(`/posts/${post.id}/comments`, { body: 'Count me in' });
  return { events: [event, paidEvent, calledOff], slot, calledOff };
}

async function changeEverything(world, { events, slot, calledOff }, startsAt) {
  const { club, cast, make, listing, post, plan } = world;
  const { owner } = cast;
  const words = { title: SINCE, description: SINCE, venueLabel: SINCE };
  const times = { startsAt, endsAt: addMinutes(startsAt, HOUR) };
  for (const { id } of events) await owner.patch(`/events/${id}`, { ...words, ...times });
  await owner.delete(`/events/${calledOff.id}`, { note: SINCE });
  await owner.patch(`/listings/${listing.id}`, { ...words, startsAt });
  await owner.patch(`/experiences/${slot.experienceId}`, words);
  await owner.patch(`/slots/${slot.id}`, { startsAt });
  await owner.patch(`/plans/${plan.id}`, { name: SINCE });
  await make.event(words);
  await owner.post(`${club.path}/posts`, { body: SINCE });
  await owner.post(`/posts/${post.id}/comments`, { body: SINCE });
  await owner.post(`${club.path}/emails`, { subject: SINCE, body: SINCE });
  await say(await owner.socket(), club.group, SINCE);
  await server.advance(HOUR);
}

/** Every read in the table, and those that only this person has the address of. */
async function readsOf(world, person) {
  const urls = [
    '/me/activities?when=past',
    new URL((await person.get('/me/calendar')).url).pathname,
  ];
  for (const { id } of await person.all('/me/payments')) urls.push(`/payments/${id}`);
  for (const [route, rows] of Object.entries(ROUTES)) {
    if (!route.startsWith('GET') || route.startsWith('GET /demo/mail')) continue;
    for (const row of [rows].flat()) urls.push((await requestOf(world, route, row)).url);
  }
  return urls;
}

const LOSSES = {
  'was removed from a private group': {
    visibility: 'private',
    arrive: ({ club }) => club.add('Rita'),
    lose: ({ club }, person) => club.owner.patch(club.of(person), { status: 'removed' }),
  },
  'was no member when the group turned private': {
    visibility: 'public',
    arrive: () => server.person('Rita'),
    lose: ({ club }) => club.owner.patch(club.path, { visibility: 'private' }),
  },
};

for (const [how, { visibility, arrive, lose }] of Object.entries(LOSSES)) {
  test(`someone who ${how} reads nothing that changed afterwards`, async () => {
    const world = await buildWorld(server, visibility);
    const person = await arrive(world);
    const things = await takePart(world, person);
    const socket = await person.socket();
    socket.send({ type: 'watch', topic: `event:${world.event.id}` });
    await socket.next('event');
    await lose(world, person);
    const startsAt = `${world.later.slice(0, 10)}T04:43:00.000Z`;
    await changeEverything(world, things, startsAt);

    const seen = { socket: socket.frames, mail: await server.mail(person.email) };
    for (const url of await readsOf(world, person)) seen[url] = (await person.try.get(url)).body;
    const changes = [SINCE, startsAt, startsAt.replace(/[-:]|\.000/g, '')];
    const leaks = Object.keys(seen).filter((where) =>
      changes.some((change) => JSON.stringify(seen[where]).includes(change)),
    );
    assert.deepEqual(leaks, []);
  });
}
