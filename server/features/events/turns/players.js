import { wouldJumpLine } from '#core/queue/admission.js';
import { sql } from '#platform/sql.js';
import { authorize } from '../../groups/access.js';
import { lockThenRead } from '../../groups/locks.js';
import { aboutEvent } from '../../notices/about.js';
import { notify } from '../../notices/notify.js';
import { applyToQueue } from '../queue/entry.js';
import { LISTED_STATUS } from '../queue/callOff.js';
import { bySoonest } from '../scope.js';
import { authorizeSeries, lockSeries } from '../series/store.js';

// What being a regular and being in a series every week have in common.

export const NO_REGULAR = { isRegular: false };

export const upcomingIn = (seriesId, now) =>
  sql`events where series_id = ${seriesId} and status = 'scheduled' and starts_at > ${now}`;

/**
 * Locks the people's standing, the series and its upcoming dates. Resolves to those that are not
 * called off, soonest first.
 */
export async function lockUpcoming(tx, { seriesId, groupId }, people) {
  await lockThenRead(tx, { groups: [groupId], people }, () => lockSeries(tx, seriesId));
  const dates = await tx.db.all(sql`
    select * from events where series_id = ${seriesId} and starts_at > ${tx.clock.now()}
    order by id for no key update`);
  return dates.filter(({ status }) => status === 'scheduled').sort(bySoonest);
}

/** The upcoming dates that the person is on, or would return to if they were put back on. */
export const readDatesOf = ({ db, clock }, seriesId, userId) =>
  db.all(sql`
    select e.* from events e join rsvps r on r.event_id = e.id and r.person_id = ${userId}
    where e.series_id = ${seriesId} and e.starts_at > ${clock.now()}
      and ${LISTED_STATUS} <> 'cancelled'
    order by e.starts_at`);

/** Runs `work(tx, series)` on a locked series, if `actorId` has the level. It has `dates`. */
export async function withSeriesLocked(ctx, level, { seriesId, actorId, userId = actorId }, work) {
  const { groupId } = await authorizeSeries(ctx, level, seriesId, actorId);
  return ctx.transaction(async (tx) => {
    const dates = await lockUpcoming(tx, { seriesId, groupId }, [actorId, userId]);
    await authorize(tx, level, groupId, actorId);
    return work(tx, { seriesId, groupId, dates });
  });
}

/** Ends every week for all but the regulars, if it could not ask for the dates that were `added`. */
export async function endIfFirstCome(tx, added) {
  if (!wouldJumpLine(added, NO_REGULAR, tx.clock.now())) return;
  const players = await tx.db.all(sql`
    delete from series_players where series_id = ${added[0].seriesId} and every_week and not regular
    returning user_id`);
  const notice = {
    ...aboutEvent(added[0]),
    kind: 'every_week_ended',
    facts: { isFirstCome: true },
  };
  await notify(
    tx,
    players.map(({ userId }) => ({ ...notice, userId })),
  );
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
