import { sql } from '#platform/sql.js';
import { tellOrganizers } from '../../groups/organizers.js';
import { aboutEvent } from '../../notices/about.js';
import { readDatesLeft } from './store.js';

/** A series is running out with this many dates left. */
export const DATES_LEFT = 2;

/**
 * After a locked series' dates have changed: plans the notice for when two are left. If the change
 * itself left so few, it is due at once, unless it was sent before or comes before the next date
 * anyway: a date that is rained off may yet be put back on.
 */
export async function planEndingNotice(tx, seriesId) {
  const dates = await readDatesLeft(tx, seriesId);
  await tx.db.run(sql`
    update series set due_at = coalesce(
      ${dates[DATES_LEFT]?.endsAt ?? null}::timestamptz,
      case when due_at < ${dates.at(-1)?.startsAt ?? null}::timestamptz then due_at
        when due_at is not null then ${tx.clock.now()}::timestamptz end)
    where id = ${seriesId}`);
}

/** Tells organizers that a series is running out. */
export const endingJob = {
  name: 'series ending',
  rows: sql`select id, due_at from series`,
  run: (ctx, [seriesId]) =>
    ctx.transaction(async (tx) => {
      const due = await tx.db.one(sql`
        update series set due_at = null where id = (
          select id from series where id = ${seriesId} and due_at <= ${tx.clock.now()}
          for no key update skip locked)
        returning id`);
      if (!due) return 0;
      const [last] = await readDatesLeft(tx, seriesId);
      if (last) {
        await tellOrganizers(tx, {
          ...aboutEvent(last),
          link: `/event/${last.id}/add-weeks`,
          kind: 'series_ending',
          facts: { seriesId },
        });
      }
      return 1;
    }),
};
