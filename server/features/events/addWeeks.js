import { badInput } from '#core/refusal.js';
import { MAX_WEEKS } from '#core/schemas/events.js';
import { utcOffsetMinutes } from '#platform/timeZones.js';
import { authorizeLocked } from '../groups/access.js';
import { demandSelling } from '../ledger/selling.js';
import { aboutEvent } from '../notices/about.js';
import { announce } from '../notices/notify.js';
import { insertDates, newDate } from './dates.js';
import { startInWeek } from './pattern.js';
import { lockUpcoming } from './turns/players.js';
import { syncQueues } from './turns/sync.js';
import { planEndingNotice } from './series/ending.js';
import { authorizeSeries, lockSeries, readDatesLeft, updateSeries } from './series/store.js';

/** The first week that has had no date and is still to come, since a series may go on after a break. */
function nextWeek({ pattern, weeks }, now) {
  let week = weeks;
  while (startInWeek(pattern, week) <= now) week++;
  return week;
}

/** How a series stands, and how it would go on. */
export async function describeSeries(ctx, series) {
  const { id, groupId, pattern } = series;
  const dates = await readDatesLeft(ctx, id);
  const nextStartsAt = startInWeek(pattern, nextWeek(series, ctx.clock.now()));
  return {
    id,
    groupId,
    title: pattern.title,
    datesLeft: dates.length,
    maxWeeks: Math.max(MAX_WEEKS - dates.length, 0),
    nextStartsAt,
    nextUtcOffsetMinutes: utcOffsetMinutes(nextStartsAt, pattern.timeZone),
  };
}

/** Continues a series by its own pattern. The first new date gets the `id`. */
export function addWeeks(ctx, { id, seriesId, userId, weeks }) {
  return ctx.transaction(async (tx) => {
    const { groupId } = await authorizeSeries(tx, 'organizer', seriesId, userId);
    const standing = await authorizeLocked(tx, 'organizer', groupId, userId);
    const series = await lockSeries(tx, seriesId);
    // Whoever turns every week on meanwhile is then either found here, or finds the new dates.
    await lockUpcoming(tx, { seriesId, groupId }, [userId]);
    const { maxWeeks } = await describeSeries(tx, series);
    if (weeks > maxWeeks) {
      throw badInput({
        weeks: `A series holds up to ${MAX_WEEKS} upcoming dates, so you can add ${maxWeeks || 'no'} more.`,
      });
    }
    if (series.pattern.priceCents > 0) demandSelling(tx, standing);

    const now = tx.clock.now();
    const from = nextWeek(series, now);
    const shared = { groupId, seriesId, authorId: userId, now };
    const dates = Array.from({ length: weeks }, (_, n) =>
      newDate(series.pattern, { ...shared, week: from + n, ...(n === 0 && { id }) }),
    );
    await insertDates(tx, dates);
    await syncQueues(
      tx,
      dates.map((after) => ({ after })),
      userId,
    );
    await updateSeries(tx, { ...series, weeks: from + weeks });
    await planEndingNotice(tx, seriesId);
    await announce(tx, {
      ...aboutEvent(dates[0]),
      kind: 'dates_added',
      facts: { laterDates: weeks - 1 },
      except: [userId],
    });
  });
}
