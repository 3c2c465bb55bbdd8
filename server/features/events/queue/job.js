import { sql } from '#platform/sql.js';
import { applyToQueue } from './entry.js';

/** Lapses holds and passes cut-offs. */
export const queueJob = {
  name: 'queues',
  rows: sql`select event_id as id, due_at from rsvps`,
  async run(ctx, [eventId]) {
    await ctx.transaction((tx) => applyToQueue(tx, eventId, []));
    return 1;
  },
};
