import { demand, isMember } from '#core/access.js';
import { mostSpotsFreed, peopleOf, runQueue } from '#core/queue/index.js';
import { conflict, notFound, unauthorized } from '#core/refusal.js';
import { batchByKey } from '#platform/batchByKey.js';
import { sql } from '#platform/sql.js';
import { toInstant, toWallClock } from '#platform/timeZones.js';
import { lockThenRead } from '../../groups/locks.js';
import { notify } from '../../notices/notify.js';
import { settleEventMoney } from './money.js';
import { describeNotice } from './notices.js';
import * as store from './store.js';

const BATCH_CAP = 200;

/** By command: what its person's standing must be, checked under the lock. */
const STANDING_CHECKS = {
  rsvp: (standing) => demand('takePart', standing),
  hold: (standing) => demand('takePart', standing),
  cancel: (standing) => demand('view', standing),
  add(standing, { guestName }) {
    if (!guestName && !isMember(standing)) {
      throw conflict('not_a_member', 'Only members can be added. Add anyone else as a guest.');
    }
  },
};

const whoseStanding = (commands) =>
  commands.filter(({ type }) => type in STANDING_CHECKS).flatMap(peopleOf);

function refuseByStanding(command, { groupId }, { visibility, memberships, deletedPeople }) {
  const [personId] = peopleOf(command);
  try {
    if (deletedPeople.includes(command.userId)) throw unauthorized();
    const standing = { groupId, visibility, ...memberships?.[personId] };
    STANDING_CHECKS[command.type]?.(standing, command);
  } catch (refusal) {
    return { refusal };
  }
}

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
 * transaction. Resolves to `{ rsvp }` or `{ refusal }` for each command (see core/queue).
 */
export async function applyToQueue(tx, eventId, commands) {
  const userIds = whoseStanding(commands);
  const {
    row: event,
    found: [group, rsvps],
  } = await lockQueue(tx, eventId, userIds, () =>
    Promise.all([
      store.readGroup(tx, eventId, userIds),
      commands[0]?.type === 'cancelEvent'
        ? store.readEveryone(tx, eventId)
        : store.readOwnAndDue(tx, eventId, [...new Set(commands.flatMap(peopleOf))]),
    ]),
  );
  if (!event) return commands.map(() => ({ refusal: notFound('event') }));
  const now = tx.clock.now();

  const spots = mostSpotsFreed(event, rsvps);
  if (spots > 0 && event.waitlistCount > 0) {
    const known = rsvps.map(({ personId }) => personId);
    const waiters = await store.readFirstWaiters(tx, eventId, { spots, known, now });
    for (const waiter of waiters) rsvps.push(waiter);
  }

  event.sellingPaused = event.priceCents > 0 && !(tx.processor && group.payoutAccountId);
  const venue = {
    toInstant: (time) => toInstant(time, event.timeZone),
    toWallClock: (instant) => toWallClock(instant, event.timeZone),
  };
  const refusals = commands.map((command) => refuseByStanding(command, event, group));
  const outcome = runQueue(
    { event, rsvps, venue, now },
    commands.filter((_, index) => !refusals[index]),
  );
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
  if (money.length > 0 || event.priceCents > 0 || event.status === 'cancelled') {
    await settleEventMoney(tx, event, money);
  }
}

/** Returns `send(eventId, command)`, which resolves to the RSVP after the commit, or refuses. */
export function createQueueEntry(ctx) {
  const take = batchByKey({
    cap: BATCH_CAP,
    ownerOf: (command) => peopleOf(command)[0],
    run: (eventId, commands) => ctx.transaction((tx) => applyToQueue(tx, eventId, commands)),
  });
  return async (eventId, command) => {
    const { rsvp, refusal } = await take(eventId, command);
    if (refusal) throw refusal;
    return rsvp;
  };
}
