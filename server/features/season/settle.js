import { conflict } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { authorizeLocked } from '../groups/access.js';
import { viewChanged } from '../groups/liveViews.js';
import { balanceOf, isOwed, OWED_CENTS } from './debts.js';
import { isUnplayed } from './unplayed.js';

// Each takes `{ groupId, personId, actorId }`, where the person is a user or a named guest.

/**
 * Sets columns of the person's RSVPs `r` that are `chosen`, and resolves to what those had cost.
 * Their events are locked first: the queue stores whole rows, and would undo a change made beside it.
 */
async function mark(tx, { groupId, personId, actorId }, chosen, columns) {
  await authorizeLocked(tx, 'organizer', groupId, actorId);
  const theirs = sql`r.group_id = ${groupId} and r.person_id = ${personId} and ${chosen}`;
  const locked = await tx.db.all(sql`
    select id from events where id = any (array(select event_id from rsvps r where ${theirs}))
    order by id for no key update`);
  const eventIds = locked.map(({ id }) => id);
  const { cents } = await tx.db.one(sql`
    with marked as (
      update rsvps r set ${columns} where r.event_id = any (${eventIds}::uuid[]) and ${theirs}
      returning r.event_id, ${OWED_CENTS} as cents),
    versions as (
      update events set version = version + 1 where id = any (array(select event_id from marked)))
    select coalesce(sum(cents), 0) as cents from marked`);
  tx.publish('events', eventIds);
  viewChanged(tx, 'dues', groupId);
  return cents;
}

const readBalance = ({ db, clock }, { groupId, personId }) =>
  db.one(sql`select ${balanceOf(groupId, personId, clock.now())} as owes_cents`);

/** Ticks Paid on every date that the person owes, if they add up to what the organizer saw. */
export const settle = (ctx, target, seenCents) =>
  ctx.transaction(async (tx) => {
    const settled = await mark(tx, target, isOwed(tx.clock.now()), sql`paid = true`);
    // What is left became owed after the locks were taken.
    const left = await readBalance(tx, target);
    if (settled === seenCents && left.owesCents === 0) return left;
    throw conflict('balance_changed', 'This balance has changed. Check it, and try again.', {
      owesCents: settled + left.owesCents,
    });
  });

/** Lets the person off one date, and resolves to their balance. A repeat changes nothing. */
export const waive = (ctx, target, eventId) =>
  ctx.transaction(async (tx) => {
    const chosen = sql`r.event_id = ${eventId} and ${isOwed(tx.clock.now())}`;
    await mark(tx, target, chosen, sql`waived = true`);
    return readBalance(tx, target);
  });

/** Takes the Paid tick off a date that was not played. If it is on again, the tick stays. */
export const clearUnplayed = (ctx, target, eventId) =>
  ctx.transaction((tx) => {
    const chosen = sql`r.event_id = ${eventId} and ${isUnplayed(tx.clock.now())}`;
    return mark(tx, target, chosen, sql`paid = false`);
  });
