import { notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { authorizeLocked } from '../groups/access.js';
import { lockSeries } from './series/store.js';
import { authorizeEvent } from './access.js';

/**
 * Locks what an organizer's change to an event needs: their standing, its series, the `chosen` event
 * and, for the scope 'following', the series' `later` dates, called-off ones included, soonest first.
 */
export async function lockInScope(tx, { eventId, userId, scope, evenDeleted }) {
  const found = await authorizeEvent(tx, 'organizer', eventId, userId, { evenDeleted });
  const standing = await authorizeLocked(tx, 'organizer', found.groupId, userId);
  const series = found.seriesId && (await lockSeries(tx, found.seriesId));
  const events = await tx.db.all(sql`
    select * from events
    where id = ${eventId} or (series_id = ${scope === 'following' ? found.seriesId : null}
      and starts_at > (select starts_at from events where id = ${eventId})
      and starts_at > ${tx.clock.now()})
    order by id for no key update`);
  const chosen = events.find(({ id }) => id === eventId);
  // It may have been deleted while this waited for its lock.
  if (chosen.deletedAt && !evenDeleted) throw notFound('event');
  return {
    standing,
    series,
    chosen,
    later: events.filter(({ id }) => id !== eventId).sort(bySoonest),
  };
}

export const bySoonest = (a, b) => a.startsAt.localeCompare(b.startsAt);
