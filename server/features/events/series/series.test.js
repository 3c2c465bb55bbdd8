import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { rsvp } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

// London's clocks go forward on 31 March 2097.
const SPRING = { startsAt: '2097-03-20T19:00', endsAt: '2097-03-20T20:30', repeatWeeks: 4 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

async function seriesOf(fields) {
  const club = await clubOf(server);
  const member = await club.add('Mia');
  const { seriesId } = await server.event(club.owner, club.group, fields);
  const list = (reader = club.owner) => reader.all(`${club.path}/events?seriesId=${seriesId}`);
  const edit = (date, changes, scope = 'this') =>
    club.owner.patch(`/events/${date.id}?scope=${scope}`, changes);
  await server.advance(0);
  return { ...club, member, list, edit, dates: await list(), series: `/series/${seriesId}` };
}

const localStarts = (dates) =>
  dates.map((date) => addMinutes(date.startsAt, date.utcOffsetMinutes).slice(5, 16));

test('moving this and later leaves open RSVPs open, and does not announce them again', async () => {
  const startsAt = await server.inMinutes(5 * DAY);
  const { member, dates, edit, list } = await seriesOf({
    startsAt,
    rsvpOpensAt: addMinutes(startsAt, -6 * DAY),
    repeatWeeks: 3,
    timeZone: 'UTC',
  });
  await edit(dates[0], { startsAt: addMinutes(startsAt, 2 * DAY) }, 'following');
  const moves = (await list()).map((date, n) =>
    minutesBetween(dates[n].rsvpOpensAt, date.rsvpOpensAt),
  );
  assert.deepEqual(moves, [0, 2 * DAY, 2 * DAY]);
  await server.advance(2 * DAY);
  assert.deepEqual(await noticesOf(member, 'rsvp_opened'), []);
});

test('a clock change inside the first week leaves every opening at its hour', async () => {
  const { dates } = await seriesOf({
    startsAt: '2097-04-03T19:00',
    endsAt: '2097-04-03T20:30',
    rsvpOpensAt: '2097-03-28T19:00',
    repeatWeeks: 3,
  });
  assert.deepEqual(
    dates.map(({ rsvpOpensAt }) => rsvpOpensAt.slice(5, 16)),
    ['03-28T19:00', '04-04T18:00', '04-11T18:00'],
  );
});

test('a pin in another zone keeps the hour at the venue, and says that the start moved', async () => {
  const { member, dates, edit, list } = await seriesOf(SPRING);
  await rsvp(member, dates[0]);
  await edit(dates[0], PARIS, 'following');
  assert.deepEqual(localStarts(await list()), localStarts(dates));
  const [{ body }] = await noticesOf(member, 'event_changed');
  assert.match(body, /19:00 \(Paris time\)\. It was .*19:00 \(London time\)/);
});

test('this and later leaves alone what a date was given for itself, and says so beforehand', async () => {
  const { owner, dates, edit, list } = await seriesOf(SPRING);
  await edit(dates[2], { title: 'Cup final', startsAt: '2097-04-06T14:00' });
  await edit(dates[3], { title: 'Slip' });
  await edit(dates[3], { title: 'Five-a-side' });

  const changes = { title: 'Six-a-side', capacity: 12, startsAt: '2097-03-28T18:00' };
  const preview = await owner.post(`/events/${dates[1].id}/edit-preview?scope=following`, changes);
  assert.deepEqual(
    [preview.dateCount, preview.differing.map(({ id, fields }) => [id, fields])],
    [3, [[dates[2].id, ['title', 'startsAt']]]],
  );
  assert.equal((await list())[1].title, 'Five-a-side');

  const { differing } = await edit(dates[1], changes, 'following');
  const edited = await list();
  assert.deepEqual(differing, preview.differing);
  assert.deepEqual(localStarts(edited), [
    '03-20T19:00',
    '03-28T18:00',
    '04-06T14:00',
    '04-11T18:00',
  ]);
  assert.deepEqual(
    edited.map(({ title, capacity }) => `${title} ${capacity}`),
    ['Five-a-side null', 'Six-a-side 12', 'Cup final 12', 'Six-a-side 12'],
  );
});

test('a venue passes to later dates whole, name and pin together', async () => {
  const { dates, edit, list } = await seriesOf(SPRING);
  await edit(dates[1], { venueLabel: 'The Dom', lat: 51.6, lng: 0 });
  await edit(dates[1], { venueLabel: 'The Dome' }, 'following');
  const { venueLabel, lat } = (await list())[3];
  assert.deepEqual([venueLabel, lat], ['The Dome', 51.6]);
});

test('added weeks continue the series, not its last date, once and up to 52', async () => {
  const { owner, member, dates, edit, list, series } = await seriesOf(SPRING);
  await edit(dates[1], { capacity: 10, startsAt: '2097-03-27T20:00' }, 'following');
  await edit(dates[3], { title: 'Cup final', startsAt: '2097-04-13T14:00', capacity: 22 });

  const add = () => owner.post(`${series}/dates`, { weeks: 2 }, { 'idempotency-key': 'twice' });
  const [first] = await Promise.all([add(), add()]);
  const added = (await list()).slice(4);
  assert.deepEqual(localStarts(added), ['04-17T20:00', '04-24T20:00']);
  assert.deepEqual(
    [first.id, first.title, first.capacity, minutesBetween(first.startsAt, first.endsAt)],
    [added[0].id, 'Five-a-side', 10, 90],
  );
  assert.equal((await owner.get(series)).maxWeeks, 46);
  const { status, body } = await owner.try.post(`${series}/dates`, { weeks: 47 });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['weeks']]);
  await server.advance(0);
  assert.equal((await noticesOf(member, 'dates_added')).length, 1);
});

test('calling off the third date from the end, and putting it back, tells of the end once', async () => {
  const { owner, dates } = await seriesOf({ repeatWeeks: 3, timeZone: 'UTC' });
  const told = async () => (await noticesOf(owner, 'series_ending')).length;
  await owner.delete(`/events/${dates[0].id}`);
  await server.advance(1);
  await owner.post(`/events/${dates[0].id}/restore`);
  assert.equal(await told(), 0);
  await server.advance(3 * DAY + 3 * HOUR);
  assert.equal(await told(), 1);
});

test('organizers are told once when two dates are left, and can go on after a break', async () => {
  const { owner, member, dates, series } = await seriesOf({ repeatWeeks: 3, timeZone: 'UTC' });
  const told = async (person) => (await noticesOf(person, 'series_ending')).length;
  await server.advance(2 * DAY);
  assert.equal(await told(owner), 0);
  await server.advance(DAY + 3 * HOUR);
  assert.deepEqual([await told(owner), await told(member)], [1, 0]);
  await server.advance(22 * DAY);
  assert.equal(await told(owner), 1);
  const { startsAt } = await owner.post(`${series}/dates`, { weeks: 1 });
  assert.equal(startsAt, addMinutes(dates[0].startsAt, 28 * DAY));
});

test('calling off a new series’ empty first date leaves its news leading to the next', async () => {
  const { owner, member, dates, list } = await seriesOf({ ...SPRING, repeatWeeks: 12 });
  await owner.delete(`/events/${dates[0].id}`);
  await server.advance(0);
  const [news] = await noticesOf(member, 'new_event');
  assert.deepEqual([news.link, /11 weeks/.test(news.body)], [`/event/${dates[1].id}`, true]);
  const [skipped] = await noticesOf(member, 'date_skipped');
  assert.match(skipped.title, /^One date is off/);
  assert.equal((await member.get(`/events/${dates[0].id}`)).status, 'cancelled');
  assert.deepEqual([(await list()).length, (await list(member)).length], [12, 11]);
});

for (const [kind, change] of Object.entries({
  event_cancelled: (owner, path) => owner.delete(path),
  event_changed: (owner, path) => owner.patch(path, { startsAt: '2097-03-20T20:00' }),
})) {
  test(`${kind} for this and later tells each person of every date that it touched`, async () => {
    const { owner, member, dates } = await seriesOf(SPRING);
    const third = await server.person();
    await rsvp(member, dates[0]);
    await rsvp(third, dates[2]);
    await change(owner, `/events/${dates[0].id}?scope=following`);
    assert.match((await noticesOf(member, kind))[0].body, /goes for 3 later dates/);
    assert.match(
      (await noticesOf(third, kind))[0].body,
      /goes for 2 earlier dates and 1 later date/,
    );
  });
}

test('members hear when a date that has not opened moves', async () => {
  const { owner, member, dates, edit } = await seriesOf({
    ...SPRING,
    rsvpOpensAt: '2097-03-14T19:00',
  });
  await edit(dates[1], { title: 'No news' });
  await edit(dates[1], { startsAt: '2097-03-28T19:00' });
  await server.advance(0);
  const [notice, ...more] = await noticesOf(member, 'date_moved');
  assert.match(notice.body, /Now Thu 28 Mar, 19:00.*It was Wed 27 Mar/);
  assert.deepEqual([more, await noticesOf(owner, 'date_moved')], [[], []]);
});
