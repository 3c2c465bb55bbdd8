import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const game = (...args) => setUpGame(server, ...args);
const datesOf = (person, group) => person.all(`/groups/${group.id}/events?limit=2`);

// London's clocks go forward on 31 March 2097.
const SPRING_SERIES = { startsAt: '2097-03-20T19:00', endsAt: '2097-03-20T20:30', repeatWeeks: 4 };

async function addMember(group) {
  const member = await server.person('Mia');
  await member.put(`/groups/${group.id}/membership`);
  return member;
}

test('a time without an offset is the venue’s, whose zone comes from its position', async () => {
  const tokyo = {
    lat: 35.68,
    lng: 139.69,
    startsAt: '2097-03-10T19:00',
    endsAt: '2097-03-10T21:00:00+09:00',
  };
  const { event } = await game(tokyo);
  assert.deepEqual(
    [event.timeZone, event.utcOffsetMinutes, event.startsAt, event.endsAt, event.refundUntil],
    [
      'Asia/Tokyo',
      540,
      '2097-03-10T10:00:00.000Z',
      '2097-03-10T12:00:00.000Z',
      '2097-03-09T10:00:00.000Z',
    ],
  );
});

test('a time that a clock change skips moves forward, and one that it repeats is the first', async () => {
  const startOf = async (day) =>
    (await game({ startsAt: `${day}T01:30`, endsAt: `${day}T05:00` })).event.startsAt;
  assert.equal(await startOf('2097-03-31'), '2097-03-31T01:30:00.000Z');
  assert.equal(await startOf('2097-10-27'), '2097-10-27T00:30:00.000Z');
});

test('a zone keeps the name that it was given, whatever older name it also has', async () => {
  const zoneOf = async (timeZone) => (await game({ timeZone })).event.timeZone;
  assert.equal(await zoneOf('Europe/Kyiv'), 'Europe/Kyiv');
  assert.equal(await zoneOf(' europe/london'), 'Europe/London');
});

test('a series whose first date falls in a skipped hour keeps the time asked for', async () => {
  const { owner, group } = await game({
    startsAt: '2097-03-31T01:30',
    endsAt: '2097-03-31T05:00',
    repeatWeeks: 2,
  });
  assert.equal((await datesOf(owner, group))[1].startsAt, '2097-04-07T00:30:00.000Z');
});

test('bad input names its field and makes nothing', async () => {
  const { owner, group, event } = await game();
  const { title, activityType, startsAt, endsAt, venueLabel, lat, lng } = event;
  const faults = {
    title: { title: '   ' },
    endsAt: { endsAt: startsAt },
    startsAt: { startsAt: await server.inMinutes(-5) },
    timeZone: { timeZone: 'Mars/Olympus' },
    capacity: { capacity: 0 },
    rsvpOpensAt: { rsvpOpensAt: endsAt },
    rsvpClosesAt: { rsvpClosesAt: '2097-02-30T10:00' },
    lng: { lng: null },
    repeatWeeks: { repeatWeeks: 53 },
  };
  for (const [field, fault] of Object.entries(faults)) {
    const input = { title, activityType, startsAt, endsAt, venueLabel, lat, lng, ...fault };
    const { status, body } = await owner.try.post(`/groups/${group.id}/events`, input);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.equal((await datesOf(owner, group)).length, 1);
});

test('a series keeps its wall-clock time across a clock change, and is one piece of news', async () => {
  const { owner, group } = await game();
  const member = await addMember(group);
  const { seriesId } = await server.event(owner, group, {
    ...SPRING_SERIES,
    rsvpOpensAt: '2097-03-14T19:00',
  });
  const dates = await owner.all(`/groups/${group.id}/events?seriesId=${seriesId}`);
  assert.deepEqual(
    dates.map(({ startsAt }) => startsAt.slice(5, 16)),
    ['03-20T19:00', '03-27T19:00', '04-03T18:00', '04-10T18:00'],
  );
  assert.deepEqual(
    dates.map(({ rsvpOpensAt }) => rsvpOpensAt.slice(5, 16)),
    ['03-14T19:00', '03-21T19:00', '03-28T19:00', '04-04T18:00'],
  );
  await server.advance(0);
  assert.equal((await noticesOf(member, 'new_event')).length, 1);
  assert.equal((await noticesOf(owner, 'new_event')).length, 0);
});

test('a series that began a month ago lists next week’s date as upcoming', async () => {
  const { owner, group, path } = await game({
    startsAt: await server.inMinutes(-30 * DAY),
    repeatWeeks: 6,
  });
  await server.advance(0);
  const [next, ...more] = await datesOf(server.visitor, group);
  assert.deepEqual(
    [Math.round(minutesBetween(await server.now(), next.startsAt) / DAY), more],
    [5, []],
  );
  assert.equal((await owner.get(path)).status, 'finished');
  assert.equal((await owner.all(`/groups/${group.id}/events?when=past&limit=2`)).length, 5);
});

test('editing this and the following changes only what is sent, and tells each person once', async () => {
  const {
    owner,
    group,
    players: [sam],
  } = await game(SPRING_SERIES, 1);
  const dates = await datesOf(owner, group);
  await owner.patch(`/events/${dates[3].id}`, { title: 'Final', endsAt: '2097-04-10T22:00' });
  for (const date of dates) await rsvp(sam, date);

  await owner.patch(`/events/${dates[1].id}?scope=following`, {
    startsAt: '2097-03-28T18:00',
    endsAt: '2097-03-28T19:30',
  });
  const edited = await datesOf(owner, group);
  assert.deepEqual(
    edited.map(({ title, startsAt, endsAt }) => [
      title,
      startsAt.slice(5, 16),
      minutesBetween(startsAt, endsAt),
    ]),
    [
      ['Five-a-side', '03-20T19:00', 90],
      ['Five-a-side', '03-28T18:00', 90],
      ['Five-a-side', '04-04T17:00', 90],
      ['Final', '04-11T17:00', 180],
    ],
  );
  assert.ok(edited.every((date) => date.rsvpClosesAt === date.startsAt));
  const [notice, ...more] = await noticesOf(sam, 'event_changed');
  assert.deepEqual([notice.eventId, more], [dates[1].id, []]);
  assert.match(
    notice.body,
    /Now Thu 28 Mar, 18:00 \(London time\)\. It was Wed 27 Mar, 19:00.*2 later dates/,
  );
});

test('a new time and venue, sent twice, is one notification each; other edits are none', async () => {
  const { owner, event, path, players, told } = await game({ capacity: 1 }, 2);
  await owner.patch(path, { title: 'Six-a-side', description: 'Bring bibs' });
  const changes = {
    startsAt: addMinutes(event.startsAt, HOUR),
    venueLabel: 'The Dome',
    note: 'Rain',
  };
  await Promise.all([owner.patch(path, changes), owner.patch(path, changes)]);
  assert.deepEqual(await told('event_changed'), [1, 1]);
  const [{ body }] = await noticesOf(players[1], 'event_changed');
  assert.match(body, /Now at The Dome\. It was at Sample Park\.\nFrom the organizer: Rain/);
});

test('an event keeps its time and its venue as they were before each last changed', async () => {
  const { owner, event } = await game();
  const edit = (changes) => owner.patch(`/events/${event.id}`, changes);
  assert.equal((await edit({ title: 'Cup final' })).earlier, null);
  await edit({ venueLabel: 'Mill Lane' });
  await edit({ startsAt: addMinutes(event.startsAt, HOUR) });
  await edit({ venueLabel: 'The Dome' });
  const { time, venue } = (await edit({ capacity: 20 })).earlier;
  assert.deepEqual([time.startsAt, venue.venueLabel], [event.startsAt, 'Mill Lane']);
});

test('a deleted event stays readable for those on it, and nobody is promoted on the way', async () => {
  const { owner, group, path, players, told } = await game({ capacity: 1 }, 2);
  await owner.delete(path, { note: 'Pitch flooded' });
  await owner.delete(path);
  const { status, note, myRsvp, rsvpCount, waitlistCount } = await players[0].get(path);
  assert.deepEqual(
    [status, note, myRsvp, rsvpCount, waitlistCount],
    ['cancelled', 'Pitch flooded', null, 0, 0],
  );
  assert.deepEqual(
    [await told('event_cancelled'), await told('promoted')],
    [
      [1, 1],
      [0, 0],
    ],
  );
  assert.deepEqual(await datesOf(players[0], group), []);
  assert.deepEqual(
    (await datesOf(owner, group)).map((date) => date.status),
    ['cancelled'],
  );
  assert.equal((await owner.try.patch(path, { title: 'Back on' })).status, 409);
});

test('an event with nobody on it is gone once deleted', async () => {
  const { owner, path } = await game();
  await owner.delete(path);
  await owner.delete(path);
  assert.equal((await owner.try.get(path)).status, 404);
});

test('cancelling dates of a series tells those on them, and the other members, once', async () => {
  const { owner, group } = await game(SPRING_SERIES);
  const [player, regular] = [await addMember(group), await addMember(group)];
  const dates = await datesOf(owner, group);
  for (const date of dates.slice(2)) await rsvp(player, date);
  await owner.delete(`/events/${dates[1].id}?scope=following`);
  await server.advance(0);
  assert.deepEqual(
    (await datesOf(regular, group)).map(({ id }) => id),
    [dates[0].id],
  );
  const kinds = async (person) =>
    (await person.all('/me/notifications'))
      .map(({ kind }) => kind)
      .filter((kind) => kind !== 'new_event');
  assert.deepEqual(
    [await kinds(player), await kinds(regular)],
    [['event_cancelled'], ['date_skipped']],
  );
});

test('members hear when RSVPs open, those going are reminded a day before, and it ends', async () => {
  const { owner, group, event, path, told } = await game({
    capacity: 1,
    rsvpOpensAt: await server.inMinutes(HOUR),
  });
  const members = [await addMember(group), await addMember(group)];
  await server.advance(HOUR);
  assert.deepEqual(await told('rsvp_opened', members), [1, 1]);
  for (const member of members) await rsvp(member, event);
  await server.advance(2 * DAY - 2 * HOUR);
  assert.deepEqual(await told('reminder', members), [0, 0]);
  await server.advance(2 * DAY);
  assert.deepEqual(await told('reminder', members), [1, 0]);
  assert.equal((await owner.get(path)).status, 'finished');
  assert.equal((await owner.try.delete(path)).status, 409);
});

test('a private group’s event tells an outsider nothing but the group', async () => {
  const owner = await server.person();
  const group = await server.group(owner, { visibility: 'private' });
  const { id } = await server.event(owner, group);
  const {
    status,
    body: { message, ...rest },
  } = await server.visitor.try.get(`/events/${id}`);
  assert.deepEqual([status, rest], [403, { code: 'members_only', groupId: group.id }]);
  assert.doesNotMatch(message, /Five-a-side|Sample Park/);
});
