import { rsvpWindow } from '#core/queue/spots.js';
import { sql } from '#platform/sql.js';
import { shortenPayments } from '../../ledger/ledger.js';
import { notify } from '../../notices/notify.js';
import { followFees } from '../duesFee.js';
import { promptIfReached } from '../prompts.js';
import { applyToQueue } from '../queue/entry.js';
import { bySoonest } from '../scope.js';
import { endIfFirstCome, everyWeekNotices, readEveryWeekPlayers } from './players.js';

/**
 * RSVPs follow their date: a cut-off keeps its distance from the start, and no hold outlasts it.
 * Here is kept through a delay, but says nothing of a game that is put off beyond its old end.
 */
async function followMove(tx, { id, startsAt, endsAt }) {
  const shift = sql`extract(epoch from ${startsAt}::timestamptz - starts_at) * interval '1 second'`;
  const cutOff = sql`promote_until + ${shift}`;
  const holdEnd = sql`case when status = 'pending_payment'
    then least(hold_expires_at, ${startsAt}::timestamptz) end`;
  await tx.db.run(sql`
    update rsvps set starts_at = ${startsAt}, ends_at = ${endsAt}, promote_until = ${cutOff},
      hold_expires_at = ${holdEnd}, here = here and ends_at > ${startsAt},
      due_at = case when status = 'waitlist' then ${cutOff} else ${holdEnd} end
    where event_id = ${id} and (status <> 'cancelled' or end_reason = 'event_cancelled')`);
  await shortenPayments(tx, id, startsAt);
}

const isWidened = (before, after) =>
  (before.priceCents > 0 && after.priceCents === 0) ||
  (before.audience === 'paid_members' && after.audience !== 'paid_members');

/** Resolves to the RSVPs that every week made. */
async function syncQueue(tx, { before, after }, { actorId, personIds }) {
  const was = before ? rsvpWindow(before, tx.clock.now()) : 'new';
  // A called-off date may have moved with its series meanwhile.
  const hasMoved = before && (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt);
  if (hasMoved || was === 'cancelled') await followMove(tx, after);
  const isNew = was === 'new' || was === 'cancelled';
  const hasPlayers = personIds.length > 0;
  const commands = [
    was === 'cancelled' && { type: 'restoreEvent', actorId },
    before && before.capacity !== after.capacity && { type: 'capacity', actorId },
    hasPlayers && { type: 'askEveryWeek', personIds, justOpened: isNew || was === 'not_open' },
  ].filter(Boolean);
  // The asks that these bring are ordered together with those already made.
  if (commands.length > 0) await applyToQueue(tx, after.id, commands, { asksWait: true });
  const mayTakeMore = isNew || (was === 'open' && isWidened(before, after));
  const rsvps = mayTakeMore && hasPlayers ? [{ type: 'rsvpEveryWeek', personIds }] : [];
  const [made] = await applyToQueue(tx, after.id, rsvps);
  return made?.rsvps ?? [];
}

/**
 * Brings the queues and prompts of one series' dates, or of one event, in line with what was just stored. Each
 * of `dates` is `{ before, after }`, without `before` if it was added. The caller has locked the
 * series.
 */
export async function syncQueues(tx, dates, actorId) {
  if (dates.length === 0) return;
  await followFees(
    tx,
    dates.map(({ after }) => after),
  );
  const inOrder = dates.toSorted((a, b) => bySoonest(a.after, b.after));
  await endIfFirstCome(
    tx,
    inOrder.flatMap(({ before, after }) => (before ? [] : after)),
  );
  const personIds = await readEveryWeekPlayers(tx, dates[0].after.seriesId);
  const made = [];
  for (const date of inOrder) made.push(await syncQueue(tx, date, { actorId, personIds }));
  await notify(tx, everyWeekNotices(made.flat()));
  await promptIfReached(tx, inOrder, actorId);
}
