import { randomUUID } from 'node:crypto';
import { isShort } from '#core/queue/minimum.js';
import { settingsOf } from '#core/schemas/events.js';
import { insert } from '#platform/sql.js';
import { setDuesOfNew } from './duesFee.js';
import { EDITABLE_COLUMNS } from './fields.js';
import { startInWeek } from './pattern.js';
import { layOut } from './schedule.js';

const COLUMNS = [
  ...EDITABLE_COLUMNS,
  ...['id', 'groupId', 'seriesId', 'week', 'authorId', 'knownShort', 'createdAt'],
];

/** A new date that follows the pattern in its `week`, but for a `startsAt` or `fixed` times given. */
export function newDate(pattern, { now, startsAt, fixed, ...identity }) {
  const date = {
    ...settingsOf(pattern),
    ...layOut({
      startsAt: startsAt ?? startInWeek(pattern, identity.week),
      timeZone: pattern.timeZone,
      distances: pattern,
      fixed,
      handledUntil: now,
    }),
    id: randomUUID(),
    ownFields: [],
    createdAt: now,
    updatedAt: now,
    ...identity,
  };
  // Whoever posts a date at short notice need not be told that nobody is on it yet.
  return { ...date, knownShort: isShort({ ...date, status: 'scheduled', rsvpCount: 0 }, now) };
}

export async function insertDates(tx, dates) {
  await tx.db.run(insert('events', COLUMNS, dates));
  await setDuesOfNew(tx, dates);
  tx.publish('groupItems', dates[0].groupId);
}
