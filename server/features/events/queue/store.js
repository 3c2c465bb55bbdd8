import { randomUUID } from 'node:crypto';
import { blankRsvp } from '#core/queue/rsvp.js';
import { MAX_PLUS_ONES } from '#core/queue/spots.js';
import { columnList, columnsOf, insert, sql } from '#platform/sql.js';
import { STORE_FIRST_GOING } from '../firstGoing.js';
import { POSITION } from './position.js';

const FIXED_FIELDS = ['eventId', 'personId', 'id', 'groupId', 'userId', 'guestName'];
const CHANGING_FIELDS = [
  ...Object.keys(blankRsvp()).filter((name) => !FIXED_FIELDS.includes(name)),
  'startsAt',
  'endsAt',
  'duesCents',
];
const HISTORY_FIELDS = [
  'eventId',
  'groupId',
  'personId',
  'actorId',
  'action',
  'reason',
  'amount',
  'previousAmount',
  'turn',
  'at',
];
const UNLIMITED = 2 ** 31 - 1;

// LIMIT keeps the lateral look-up by key, where a plan made for an average event would scan.
const rsvpsOf = (eventId, personIds) => sql`
  select r.* from unnest(${personIds}::uuid[]) person (id), lateral (
    select * from rsvps where event_id = ${eventId} and person_id = person.id limit 1) r`;

export const readOwnAndDue = ({ db, clock }, eventId, personIds) =>
  db.all(sql`
    ${rsvpsOf(eventId, personIds)} union all
    select * from rsvps where event_id = ${eventId} and due_at <= ${clock.now()}
      and person_id <> all (${personIds}::uuid[])`);

export const readWhere = ({ db }, eventId, condition) =>
  db.all(sql`select * from rsvps where event_id = ${eventId} and ${condition}`);

/** Of each party size, the first waiters that `spots` could admit, leaving out `known` people. */
export const readFirstWaiters = ({ db }, eventId, { spots, known = [], now }) =>
  db.all(sql`
    select r.* from generate_series(0, ${MAX_PLUS_ONES}::int) party (plus_ones), lateral (
      select * from rsvps
      where event_id = ${eventId} and status = 'waitlist' and plus_ones = party.plus_ones
        and person_id <> all (${known}::uuid[]) and (promote_until > ${now}) is not false
      order by place limit ${Math.min(spots, UNLIMITED)}::int / (party.plus_ones + 1)) r`);

/** Starts the statements that store what `runQueue` returned. */
export function writeQueue({ db }, { event, changed, history }) {
  const ids = { eventId: event.id, groupId: event.groupId };
  const { startsAt, endsAt, duesCents } = event;
  for (const rsvp of changed) {
    Object.assign(rsvp, ids, { id: rsvp.id ?? randomUUID(), startsAt, endsAt, duesCents });
  }
  return [
    db.run(sql`
      ${insert('rsvps', [...FIXED_FIELDS, ...CHANGING_FIELDS], changed)}
      on conflict (event_id, person_id) do update
      set (${columnList(CHANGING_FIELDS)}) = (${columnsOf('excluded', CHANGING_FIELDS)})`),
    db.run(sql`
      with lines as (${insert(
        'queue_history',
        HISTORY_FIELDS,
        history.map((line) => ({ ...line, ...ids })),
      )})
      update events set rsvp_count = ${event.rsvpCount}, held_count = ${event.heldCount},
        waitlist_count = ${event.waitlistCount}, asked_count = ${event.askedCount},
        last_place = ${event.lastPlace}, version = version + 1, ${STORE_FIRST_GOING}
      where id = ${event.id}`),
  ];
}

/** Sets `position` on each of the RSVPs. */
export async function countPositions({ db }, eventId, rsvps) {
  const waiting = rsvps.filter(({ status }) => status === 'waitlist');
  const personIds = waiting.map(({ personId }) => personId);
  const rows =
    waiting.length === 0
      ? []
      : await db.all(sql`
          select r.person_id, ${POSITION} as position
          from (${rsvpsOf(eventId, personIds)}) r, events e where e.id = ${eventId}`);
  const positions = new Map(rows.map(({ personId, position }) => [personId, position]));
  for (const rsvp of rsvps) rsvp.position = positions.get(rsvp.personId) ?? null;
}

export const readRsvp = ({ db }, eventId, personId) =>
  db.one(sql`
    select r.*, r.guest_name as display_name, ${POSITION} as position
    from rsvps r join events e on e.id = r.event_id
    where r.event_id = ${eventId} and r.person_id = ${personId}`);
