import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { cancelRsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const idsOf = (dates) => dates.map(({ id }) => id);

test('tonight’s date counts who is unpaid and unconfirmed, and stays at hand after its end', async () => {
  const startsAt = await server.inMinutes(5 * HOUR);
  const { owner, group, event, path, players } = await setUpGame(
    server,
    { startsAt, capacity: 3, venueFeeCents: 500 },
    5,
  );
  await server.event(owner, group, { startsAt: await server.inMinutes(3 * DAY) });
  await owner.patch(`${path}/rsvps/${players[0].id}`, { paid: true });
  await cancelRsvp(players[1], event);

  const { dates } = await owner.get(`/groups/${group.id}/dashboard`);
  const figures = ({ rsvpCount, waitlistCount, unpaid, unconfirmed }) =>
    [rsvpCount, waitlistCount, unpaid, unconfirmed].join();
  assert.deepEqual(dates.map(figures), ['3,1,2,1', '0,0,0,0']);
  assert.deepEqual(await owner.all('/me/organizing'), dates.slice(0, 1));
  assert.deepEqual(await players[0].all('/me/organizing'), []);

  const list = async (name) => (await owner.all(`${path}/rsvps?list=${name}`)).map((r) => r.userId);
  assert.deepEqual(await list('waiting'), [players[4].id]);
  assert.equal((await list('going')).length, 3);
  assert.deepEqual(await players[0].all(`${path}/rsvps?list=waiting`), []);

  await server.advance(8 * HOUR);
  assert.deepEqual(idsOf(await owner.all('/me/organizing')), [event.id]);
  await server.advance(3 * HOUR);
  assert.deepEqual(await owner.all('/me/organizing'), []);
});

test('a short game and a series that is running out need a decision until it is made', async () => {
  const startsAt = await server.inMinutes(5 * HOUR);
  const { owner, group, event, path } = await setUpGame(
    server,
    { startsAt, minimum: 4, repeatWeeks: 3 },
    1,
  );
  const [, , last] = await owner.all(`/groups/${group.id}/events`);
  async function decisions() {
    const { short, ending, dates } = await owner.get(`/groups/${group.id}/dashboard`);
    return [idsOf(short), idsOf(ending), dates[0].status];
  }
  assert.deepEqual(await decisions(), [[event.id], [], 'scheduled']);
  await owner.delete(path);
  assert.deepEqual(await decisions(), [[], [last.id], 'cancelled']);

  // Until then the date could be put back on.
  await server.advance(8 * HOUR);
  const [notice] = await noticesOf(owner, 'series_ending');
  assert.equal(notice.link, `/event/${last.id}/add-weeks`);
  await owner.post(`/series/${event.seriesId}/dates`, { weeks: 1 });
  assert.deepEqual(await decisions(), [[], [], 'scheduled']);
});

test('a date cannot be put back on in a series that is full again', async () => {
  const { owner, event, path } = await setUpGame(server, { repeatWeeks: 52 });
  await owner.delete(path);
  const added = await owner.post(`/series/${event.seriesId}/dates`, { weeks: 1 });
  const { status, body } = await owner.try.post(`${path}/restore`);
  assert.deepEqual([status, body.code], [409, 'too_many_dates']);
  await owner.delete(`/events/${added.id}`);
  assert.equal((await owner.post(`${path}/restore`)).status, 'scheduled');
});
