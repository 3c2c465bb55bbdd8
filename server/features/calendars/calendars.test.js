import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { calendarOf, groupCalendarUrl, readCalendar } from '#testing/calendars.js';
import { setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const textOf = async (group) => (await fetch(groupCalendarUrl(server, group))).text();

test('of over 1,000 entries, the upcoming ones are kept, and then the latest past ones', async () => {
  const startsAt = (await server.inMinutes(3 * DAY)).replace(/\.\d+/, '.000');
  const { owner, group, event } = await setUpGame(server, { startsAt });
  await owner.put(`/events/${event.id}/rsvp`, {});
  await server.db.run(sql`
    with copies as (
      insert into events select copy.* from events e, generate_series(1, 1010) n,
        lateral (select e.starts_at - make_interval(days => 4, hours => n) as start) earlier,
        jsonb_populate_record(e, jsonb_build_object('id', gen_random_uuid(), 'starts_at', start,
          'ends_at', start + '1 hour', 'rsvp_closes_at', start, 'refund_until', start,
          'status', 'finished', 'due_at', null)) copy
      where e.id = ${event.id} returning id)
    insert into rsvps select copy.* from rsvps r, copies,
      jsonb_populate_record(r, jsonb_build_object('id', gen_random_uuid(), 'event_id', copies.id)) copy
    where r.event_id = ${event.id}`);

  const both = [await readCalendar(groupCalendarUrl(server, group)), await calendarOf(owner)];
  for (const entries of both) {
    assert.deepEqual(
      [entries.length, entries[0].startsAt, entries.at(-1).startsAt],
      [1000, addMinutes(event.startsAt, -4 * DAY - 999 * HOUR), event.startsAt],
    );
  }
});

test('a calendar that has not changed is answered with 304, and any change ends that', async () => {
  const { owner, group, path, players } = await setUpGame(server, {}, 1);
  const urls = [groupCalendarUrl(server, group), (await players[0].get('/me/calendar')).url];
  const changes = [
    () => owner.patch(path, { description: 'Bring bibs' }),
    () => owner.patch(`/groups/${group.id}`, { name: 'Renamed' }),
    () => server.event(owner, group).then(({ id }) => players[0].put(`/events/${id}/rsvp`, {})),
    () => owner.delete(path),
  ];
  for (const change of changes) {
    const tags = await Promise.all(urls.map(async (url) => (await fetch(url)).headers.get('etag')));
    const askAgain = (url, n) => fetch(url, { headers: { 'if-none-match': tags[n] } });
    const statuses = async () =>
      (await Promise.all(urls.map(askAgain))).map(({ status }) => status);
    await server.advance(1);
    assert.deepEqual(await statuses(), [304, 304]);
    await change();
    assert.deepEqual(await statuses(), [200, 200]);
  }
});

test('a calendar’s name is escaped, and one without entries still has a component', async () => {
  const text = await textOf(await server.group(await server.person(), { name: 'A, B; C\\n' }));
  assert.ok(text.includes('\r\nNAME:A\\, B\\; C\\\\n\r\n'));
  assert.match(text, /\r\nBEGIN:VTIMEZONE\r\n.*\r\nEND:VTIMEZONE\r\nEND:VCALENDAR\r\n$/s);
});

test('no line is over 75 bytes, and folding splits no character', async () => {
  const description = ['x'.repeat(300), 'é'.repeat(200), '球'.repeat(99), 'a🥅'.repeat(99)].join(
    '\n',
  );
  const { group } = await setUpGame(server, { description, title: 'y'.repeat(100) });
  const text = await textOf(group);
  assert.equal(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))), 75);
  const [entry] = await readCalendar(groupCalendarUrl(server, group));
  assert.ok(entry.description.startsWith(`${description}\n\n`));
});

test('an ask is tentative, and Can’t go is no entry, also once the date is called off', async () => {
  const rsvpOpensAt = await server.inMinutes(DAY);
  const { owner, group, path } = await setUpGame(server, {
    admission: 'turns',
    capacity: 4,
    rsvpOpensAt,
  });
  const [asker, decliner] = await server.people(2);
  for (const person of [asker, decliner]) await person.put(`/groups/${group.id}/membership`, {});
  assert.equal((await asker.put(`${path}/rsvp`, {})).status, 'asked');
  await decliner.put(`${path}/decline`, {});

  const versions = await calendarOf(asker);
  for (const change of [() => owner.delete(path), () => owner.post(`${path}/restore`, {})]) {
    assert.deepEqual(await calendarOf(decliner), []);
    await change();
    versions.push(...(await calendarOf(asker)));
  }
  assert.deepEqual(
    versions.map(({ status }) => status),
    ['TENTATIVE', 'CANCELLED', 'TENTATIVE'],
  );
  assert.ok(versions.slice(1).every(({ sequence }, n) => sequence > versions[n].sequence));
});
