import { demandFuture } from '#core/refusal.js';
import { settingsOf } from '#core/schemas/events.js';
import { readWallClock, toInstant } from '#platform/timeZones.js';
import { authorizeLocked } from '../groups/access.js';
import { timeZoneOf } from '../groups/timeZone.js';
import { demandSelling } from '../ledger/selling.js';
import { aboutEvent } from '../notices/about.js';
import { announce } from '../notices/notify.js';
import { planEndingNotice } from './series/ending.js';
import { insertSeries } from './series/store.js';
import { insertDates, newDate } from './dates.js';
import { checkSettings } from './fields.js';
import { startInWeek } from './pattern.js';
import { promptIfReached } from './prompts.js';
import { DEFAULT_DISTANCES, distancesIn, instantsIn } from './schedule.js';

/** Makes an event with this id, and with `repeatWeeks` the rest of its series. */
export function createEvent(ctx, { id, groupId, userId, fields }) {
  return ctx.transaction(async (tx) => {
    const standing = await authorizeLocked(tx, 'organizer', groupId, userId);
    const now = tx.clock.now();
    const settings = settingsOf(fields);
    checkSettings({ ...fields, ...settings });

    const timeZone = fields.timeZone ?? (await timeZoneOf(tx, { ...fields, groupId }));
    const startsAt = toInstant(fields.startsAt, timeZone);
    const pattern = {
      ...settings,
      ...DEFAULT_DISTANCES,
      ...distancesIn(fields, { startsAt, timeZone }),
      timeZone,
      startsAt: readWallClock(fields.startsAt, timeZone),
    };
    const weeks = fields.repeatWeeks ?? 1;
    const seriesId = weeks > 1 ? id : null;
    // A series may be entered after it has begun.
    demandFuture('startsAt', seriesId ? startInWeek(pattern, weeks - 1) : startsAt, now);

    const first = { id, startsAt, fixed: instantsIn(fields, timeZone) };
    const dates = Array.from({ length: weeks }, (_, week) =>
      newDate(pattern, {
        groupId,
        seriesId,
        week,
        authorId: userId,
        now,
        ...(week === 0 && first),
      }),
    );
    if (settings.priceCents > 0) demandSelling(tx, standing);

    await insertDates(tx, dates);
    if (seriesId) {
      await insertSeries(tx, { id, groupId, pattern, weeks });
      await planEndingNotice(tx, seriesId);
    }
    await announce(tx, {
      ...aboutEvent(dates.find((date) => date.startsAt > now)),
      kind: 'new_event',
      facts: seriesId && { seriesId },
      except: [userId],
    });
    await promptIfReached(
      tx,
      dates.map((after) => ({ after })),
      userId,
    );
  });
}
