import { demand } from '#core/access.js';
import { sql } from '#platform/sql.js';
import { getStanding } from '../../groups/access.js';
import { lockThenRead } from '../../groups/locks.js';
import { aboutEvent } from '../../notices/about.js';
import { applyToQueue } from '../queue/entry.js';
import { authorizeSeries } from '../series/store.js';

// What being a regular and being in a series every week have in common.

const upcomingIn = (seriesId, now) =>
  sql`events where series_id = ${seriesId} and status = 'scheduled' and starts_at > ${now}`;

export const readUpcoming = ({ db, clock }, seriesId) =>
  db.all(sql`select * from ${upcomingIn(seriesId, clock.now())} order by starts_at`);

/** Locks the people's standing and the series' upcoming dates, and resolves to those, soonest first. */
export async function lockUpcoming(tx, { seriesId, groupId }, people) {
  const row = sql`select count(*) from (
    select from ${upcomingIn(seriesId, tx.clock.now())} order by id for no key update) locked`;
  // Read after the lock, which finds the weeks that were added while it was waited for.
  const { found } = await lockThenRead(tx, { groups: [groupId], people, row }, () =>
    readUpcoming(tx, seriesId),
  );
  return found;
}

/** Runs `work(tx, series)` on a locked series, if `actorId` has the level. It has `dates`. */
export async function withSeriesLocked(ctx, level, { seriesId, actorId, userId = actorId }, work) {
  const { groupId } = await authorizeSeries(ctx, level, seriesId, actorId);
  return ctx.transaction(async (tx) => {
    const dates = await lockUpcoming(tx, { seriesId, groupId }, [actorId, userId]);
    demand(level, await getStanding(tx, groupId, actorId));
    return work(tx, { seriesId, groupId, dates });
  });
}

/** Regulars first, and the rest by lot, which is the order in which they RSVP to an open date. */
export async function readEveryWeekPlayers({ db }, seriesId) {
  if (!seriesId) return [];
  const players = await db.all(sql`
    select user_id from series_players where series_id = ${seriesId} and every_week
    order by regular desc, random()`);
  return players.map(({ userId }) => userId);
}

/** Asks or RSVPs for the person on each date that they have not answered. Resolves to the RSVPs. */
export async function enterEveryWeek(tx, dates, userId) {
  const made = [];
  for (const { id } of dates) {
    const [, { rsvps }] = await applyToQueue(tx, id, [
      { type: 'askEveryWeek', personIds: [userId] },
      { type: 'rsvpEveryWeek', personIds: [userId] },
    ]);
    made.push(...rsvps);
  }
  return made;
}

/** For a notice's `facts`: on how many dates these RSVPs are going, and on how many waiting. */
export function tally(rsvps) {
  const going = rsvps.filter(({ status }) => status === 'going').length;
  return { going, waiting: rsvps.length - going };
}

/** One notice for each person, however many of the RSVPs that every week made are theirs. */
export function everyWeekNotices(made) {
  const byUser = new Map(made.map(({ userId }) => [userId, []]));
  for (const rsvp of made) byUser.get(rsvp.userId).push(rsvp);
  return [...byUser].map(([userId, rsvps]) => ({
    ...aboutEvent({ id: rsvps[0].eventId, groupId: rsvps[0].groupId }),
    userId,
    kind: 'every_week_on',
    facts: tally(rsvps),
  }));
}
