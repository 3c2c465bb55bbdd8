import { conflict } from '#core/refusal.js';
import { MAX_WEEKS } from '#core/schemas/events.js';
import { sql } from '#platform/sql.js';
import { demandSelling } from '../ledger/selling.js';
import { planEndingNotice } from './series/ending.js';
import { readDatesLeft } from './series/store.js';
import { syncQueues } from './turns/sync.js';
import { tellAttendees, tellOtherMembers } from './attendees.js';
import { nextMilestone } from './schedule.js';
import { lockInScope } from './scope.js';

/** Puts a called-off date back on. One that is on already stays as it is. */
export function restoreEvent(ctx, { eventId, userId }) {
  return ctx.transaction(async (tx) => {
    const { standing, series, chosen: before } = await lockInScope(tx, { eventId, userId });
    const now = tx.clock.now();
    if (before.status !== 'cancelled') return;
    if (before.startsAt <= now) {
      throw conflict('event_started', 'Its start has passed, so it cannot be put back on.');
    }
    if (series && (await readDatesLeft(tx, series.id)).length >= MAX_WEEKS) {
      throw conflict(
        'too_many_dates',
        `A series holds up to ${MAX_WEEKS} upcoming dates. Call off its last one to make room.`,
      );
    }
    if (before.priceCents > 0) demandSelling(tx, standing);

    const after = await tx.db.one(sql`
      update events set status = 'scheduled', note = null, due_at = ${nextMilestone(before, now)},
        handled_until = ${now}, version = version + 1, revision = revision + 1, updated_at = ${now}
      where id = ${eventId} returning *`);
    await syncQueues(tx, [{ before, after }], userId);
    await tellAttendees(tx, [after], 'event_restored', () => ({}));
    if (series) {
      await tellOtherMembers(tx, [after], 'date_restored', () => ({}), userId);
      await planEndingNotice(tx, series.id);
    }
    tx.publish('events', eventId);
    tx.publish('groupItems', after.groupId);
  });
}
