import { sql } from '#platform/sql.js';
import { applyToQueue } from './entry.js';

const BATCH = 100;

/** Lapses holds and passes cut-offs. */
export const queueJob = {
  name: 'queues',
  due: sql`select min(due_at) from rsvps`,
  async run(ctx) {
    const events = await ctx.db.all(sql`
      select distinct event_id from (
        select event_id from rsvps where due_at <= ${ctx.clock.now()} order by due_at limit ${BATCH}) due`);
    for (const { eventId } of events) await ctx.transaction((tx) => applyToQueue(tx, eventId, []));
    return events.length;
  },
};
