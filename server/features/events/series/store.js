import { notFound } from '#core/refusal.js';
import { settingsOf } from '#core/schemas/events.js';
import { insert, sql, update } from '#platform/sql.js';
import { authorize } from '../../groups/access.js';

// A pattern that was stored before a setting existed gets that setting's blank value.
const withAllSettings = (series) =>
  series && { ...series, pattern: { ...series.pattern, ...settingsOf(series.pattern) } };

/** The series' row with `standing`, if the person has the level (see core/access.js). */
export async function authorizeSeries(ctx, level, seriesId, userId) {
  const series = await ctx.db.one(sql`select * from series where id = ${seriesId}`);
  if (!series) throw notFound('series');
  const standing = await authorize(ctx, level, series.groupId, userId);
  return { ...withAllSettings(series), standing };
}

/** After the group's lock and before its dates', so that no date is added during an edit of all. */
export const lockSeries = async ({ db }, seriesId) =>
  withAllSettings(await db.one(sql`select * from series where id = ${seriesId} for no key update`));

export const insertSeries = ({ db }, series) =>
  db.run(insert('series', ['id', 'groupId', 'pattern', 'weeks'], series));

export const updateSeries = ({ db }, series) =>
  db.run(sql`${update('series', ['pattern', 'weeks'], series)} where id = ${series.id}`);

/** The dates that are still to be played, latest first. */
export const readDatesLeft = ({ db, clock }, seriesId) =>
  db.all(sql`
    select id, group_id, starts_at, ends_at from events
    where series_id = ${seriesId} and status = 'scheduled' and ends_at > ${clock.now()}
    order by starts_at desc`);
