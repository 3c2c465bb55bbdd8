import { sql } from '#platform/sql.js';
import { applyToQueue } from './entry.js';

async function run(ctx, [eventId]) {
  await ctx.transaction((tx) => applyToQueue(tx, eventId, []));
  return 1;
}

/** Lapses holds and passes cut-offs. */
export const queueJob = {
  name: 'queues',
  rows: sql`select event_id as id, due_at from rsvps`,
  run,
};

/** Enters the asks at an opening. Of dates that open together, each counts towards the next. */
export const openingsJob = {
  name: 'openings',
  rows: sql`select id, rsvp_opens_at as due_at, starts_at from events where asked_count > 0`,
  order: sql`due_at, starts_at`,
  run,
};
