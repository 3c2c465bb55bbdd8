import { randomInt } from 'node:crypto';
import { asksAreDue, mostSpotsFreed, peopleOf } from '#core/queue/index.js';
import { RECENT_DATES } from '#core/queue/turns.js';
import { sql } from '#platform/sql.js';
import { HAD_SPOT, MISSED_OUT } from './outcomes.js';
import { asPerson, readStandings } from './people.js';
import { readFirstWaiters, readWhere } from './store.js';

const LOTS = 2 ** 47;

/** By command: the RSVPs that it needs, where it names nobody. */
const WHOLE_LISTS = {
  restoreEvent: sql`status = 'cancelled' and end_reason = 'event_cancelled'`,
  markGoing: sql`status = 'going'`,
};

/** The commands that bring people onto the event who did not send them. */
const BRING_OTHERS = ['askEveryWeek', 'rsvpEveryWeek', 'restoreEvent'];

/** For everyone on the series' earlier dates: those missed since their last spot, and recent spots. */
async function readTurnRecords({ db }, { seriesId, startsAt }) {
  if (!seriesId) return new Map();
  // OFFSET keeps it one range of RSVPs for each date, whatever the plan expects of their number.
  const records = await db.all(sql`
    select person_id, count(*) filter (where had_spot and dates_ago <= ${RECENT_DATES}) as recent_spots,
      count(*) filter (where missed_out and (dates_ago < last_spot) is not false) as missed_out
    from (
      select *, min(dates_ago) filter (where had_spot) over (partition by person_id) as last_spot
      from (
        select id, starts_at, row_number() over (order by starts_at desc) as dates_ago from events
        where series_id = ${seriesId} and starts_at < ${startsAt} and status <> 'cancelled') e,
      lateral (
        select r.person_id, ${HAD_SPOT} as had_spot, r.turn is not null and ${MISSED_OUT} as missed_out
        from rsvps r where r.event_id = e.id offset 0) outcome) outcomes
    group by person_id`);
  return new Map(records.map((record) => [record.personId, record]));
}

/**
 * Reads the rest of what `runQueue` needs, for a locked event. `own` are the RSVPs of the commands'
 * people and those that are due, and `standings` those that the lock covers.
 */
export async function loadQueue(tx, { event, own, standings, commands, asksWait }) {
  const now = tx.clock.now();
  const entersAsks = !asksWait && asksAreDue(event, now);
  const lists = new Set(commands.map(({ type, personIds }) => !personIds && WHOLE_LISTS[type]));
  if (entersAsks) lists.add(sql`status = 'asked'`);
  if (event.heldCount > 0 && event.priceCents === 0) lists.add(sql`status = 'pending_payment'`);

  const byPerson = new Map(own.map((rsvp) => [rsvp.personId, rsvp]));
  for (const condition of [...lists].filter(Boolean)) {
    for (const rsvp of await readWhere(tx, event.id, condition)) byPerson.set(rsvp.personId, rsvp);
  }
  const rsvps = [...byPerson.values()];

  const people = new Map([...standings].map(([id, standing]) => [id, asPerson(standing)]));
  if (entersAsks || commands.some(({ type }) => BRING_OTHERS.includes(type))) {
    const others = [...new Set([...byPerson.keys(), ...commands.flatMap(peopleOf)])];
    const found = await readStandings(tx, event.id, others);
    for (const [id, standing] of found.standings) people.set(id, asPerson(standing));
  }

  const spots = mostSpotsFreed(event, rsvps);
  if (spots > 0 && event.waitlistCount > 0) {
    const waiters = await readFirstWaiters(tx, event.id, {
      spots,
      known: [...byPerson.keys()],
      now,
    });
    for (const waiter of waiters) rsvps.push(waiter);
  }

  if (!entersAsks) return { rsvps, people, now };
  const records = await readTurnRecords(tx, event);
  const askers = rsvps
    .filter(({ status }) => status === 'asked')
    .map(({ personId }) => ({
      personId,
      regular: people.get(personId).isRegular,
      missedOut: records.get(personId)?.missedOut ?? 0,
      recentSpots: records.get(personId)?.recentSpots ?? 0,
      lot: randomInt(LOTS),
    }));
  return { rsvps, people, now, askers };
}
