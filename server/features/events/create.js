import { randomUUID } from 'node:crypto';
import { demandFuture } from '#core/refusal.js';
import { settingsOf } from '#core/schemas/events.js';
import { addMinutes, DAY } from '#core/time.js';
import { insert } from '#platform/sql.js';
import { fromWallClock, readWallClock, toInstant } from '#platform/timeZones.js';
import { authorizeLocked } from '../groups/access.js';
import { timeZoneOf } from '../groups/timeZone.js';
import { aboutEvent } from '../notices/about.js';
import { announce } from '../notices/notify.js';
import { demandSelling } from '../ledger/selling.js';
import { checkSettings, EDITABLE_COLUMNS } from './fields.js';
import { DEFAULT_DISTANCES, distancesIn, layOut } from './schedule.js';

const COLUMNS = [...EDITABLE_COLUMNS, 'id', 'groupId', 'seriesId', 'authorId', 'createdAt'];

function weeklyStarts(startsAt, weeks, timeZone) {
  const wallClock = readWallClock(startsAt, timeZone);
  return Array.from({ length: weeks }, (_, week) =>
    week === 0
      ? toInstant(startsAt, timeZone)
      : fromWallClock(addMinutes(wallClock, week * 7 * DAY), timeZone),
  );
}

const announceNew = (tx, event) =>
  announce(tx, {
    ...aboutEvent(event),
    kind: 'new_event',
    except: [event.authorId],
    facts: event.seriesId && { seriesId: event.seriesId },
  });

/** Makes an event with this id, and with `repeatWeeks` the rest of its series. */
export function createEvent(ctx, { id, groupId, userId, fields }) {
  return ctx.transaction(async (tx) => {
    const standing = await authorizeLocked(tx, 'organizer', groupId, userId);
    const now = tx.clock.now();
    const settings = settingsOf(fields);
    checkSettings(settings);

    const timeZone = fields.timeZone ?? (await timeZoneOf(tx, { ...fields, groupId }));
    const starts = weeklyStarts(fields.startsAt, fields.repeatWeeks ?? 1, timeZone);
    // A series may be entered after it has begun.
    demandFuture('startsAt', starts.at(-1), now);
    const distances = {
      ...DEFAULT_DISTANCES,
      ...distancesIn(fields, { startsAt: starts[0], timeZone }),
    };
    const events = starts.map((startsAt, week) => ({
      ...settings,
      ...layOut({ startsAt, timeZone, distances, handledUntil: now }),
      id: week === 0 ? id : randomUUID(),
      groupId,
      seriesId: starts.length > 1 ? id : null,
      authorId: userId,
      createdAt: now,
      updatedAt: now,
    }));
    if (fields.priceCents > 0) demandSelling(tx, standing);

    await tx.db.run(insert('events', COLUMNS, events));
    await announceNew(
      tx,
      events.find(({ startsAt }) => startsAt > now),
    );
    tx.publish('groupItems', groupId);
  });
}
