import { peopleOf, runQueue } from '#core/queue/index.js';
import { notFound } from '#core/refusal.js';
import { batchByKey } from '#platform/batchByKey.js';
import { sql } from '#platform/sql.js';
import { toInstant, toWallClock } from '#platform/timeZones.js';
import { lockThenRead } from '../../groups/locks.js';
import { notify } from '../../notices/notify.js';
import { watchMinimum } from '../minimum.js';
import { countLapsedOffers } from './lapsedOffers.js';
import { loadQueue } from './load.js';
import { settleEventMoney } from './money.js';
import { describeNotice } from './notices.js';
import { readStandings, refuseByStanding, whoIsChecked } from './people.js';
import * as store from './store.js';

const BATCH_CAP = 200;

export const isSellingPaused = ({ processor }, { priceCents }, payoutAccountId) =>
  priceCents > 0 && !(processor && payoutAccountId);

/** Takes the locks of an event's queue, then runs `read`. Resolves to `{ row: event, found }`. */
export const lockQueue = (tx, eventId, people, read) =>
  lockThenRead(
    tx,
    {
      groups: sql`select group_id from events where id = ${eventId}`,
      people,
      row: sql`select * from events where id = ${eventId} and deleted_at is null for no key update`,
    },
    read,
  );

/**
 * The one entry to an event's queue: whatever takes or frees a spot passes here, inside a
 * transaction. Resolves to a result for each command (see core/queue). Asks that are due enter
 * first, unless `asksWait`, which is for a caller who comes back in the same transaction.
 */
export async function applyToQueue(tx, eventId, commands, { asksWait } = {}) {
  const checked = commands.flatMap(whoIsChecked);
  const {
    row: event,
    found: [group, own],
  } = await lockQueue(tx, eventId, checked, () =>
    Promise.all([
      readStandings(tx, eventId, checked),
      store.readOwnAndDue(tx, eventId, [...new Set(commands.flatMap(peopleOf))]),
    ]),
  );
  if (!event) return commands.map(() => ({ refusal: notFound('event') }));
  const { standings, payoutAccountId } = group;
  const refusals = commands.map((command) => refuseByStanding(command, standings));
  const allowed = commands.filter((_, index) => !refusals[index]);
  const state = await loadQueue(tx, { event, own, standings, commands: allowed, asksWait });

  event.sellingPaused = isSellingPaused(tx, event, payoutAccountId);
  const venue = {
    toInstant: (time) => toInstant(time, event.timeZone),
    toWallClock: (instant) => toWallClock(instant, event.timeZone),
  };
  const outcome = runQueue({ ...state, event, venue }, allowed);
  await commit(tx, outcome);
  return refusals.map((refused) => refused ?? outcome.results.shift());
}

async function commit(tx, outcome) {
  const { event, changed, history, notices, money, results } = outcome;
  const writes = changed.length + history.length > 0 ? store.writeQueue(tx, outcome) : [];
  await Promise.all([
    ...writes,
    store.countPositions(
      tx,
      event.id,
      results.flatMap(({ rsvp }) => rsvp ?? []),
    ),
    notify(
      tx,
      notices.map((notice) => describeNotice(event, notice)),
    ),
  ]);
  if (writes.length > 0) tx.publish('events', event.id);
  // An answer takes the date's prompt out of the unread count.
  if (event.rsvpOpensAt || event.nudgedAt) {
    tx.publish(
      'inbox',
      changed.flatMap(({ userId }) => userId ?? []),
    );
  }
  await watchMinimum(tx, event);
  if (money.length > 0 || event.priceCents > 0) {
    await settleEventMoney(tx, event, money);
    await countLapsedOffers(tx, outcome);
  }
}

/** Returns `send(eventId, command)`, which resolves to the RSVP or RSVPs after the commit, or refuses. */
export function createQueueEntry(ctx) {
  const take = batchByKey({
    cap: BATCH_CAP,
    ownerOf: (command) => peopleOf(command)[0],
    run: (eventId, commands) => ctx.transaction((tx) => applyToQueue(tx, eventId, commands)),
  });
  return async (eventId, command) => {
    const { rsvp, rsvps, refusal } = await take(eventId, command);
    if (refusal) throw refusal;
    return rsvps ?? rsvp;
  };
}
