import { rsvpWindow } from '#core/queue/spots.js';
import { conflict } from '#core/refusal.js';
import { SETTING_NAMES } from '#core/schemas/events.js';
import { sql, update } from '#platform/sql.js';
import { demandSelling } from '../ledger/selling.js';
import { movedFrom } from '../notices/about.js';
import { planEndingNotice } from './series/ending.js';
import { updateSeries } from './series/store.js';
import { syncQueues } from './turns/sync.js';
import { tellAttendees, tellOtherMembers } from './attendees.js';
import { EDITABLE_COLUMNS } from './fields.js';
import { planRevision } from './revise.js';
import { TIME_FIELDS } from './schedule.js';
import { lockInScope } from './scope.js';

const differs = ({ before, after }, ...names) => names.some((name) => before[name] !== after[name]);

const isChange = (edit) =>
  differs(edit, ...SETTING_NAMES, ...TIME_FIELDS, 'startsAt', 'timeZone') ||
  String(edit.before.ownFields) !== String(edit.after.ownFields);

async function planEdit(tx, { changes, ...target }) {
  const { standing, ...dates } = await lockInScope(tx, target);
  const now = tx.clock.now();
  if (dates.chosen.status !== 'scheduled' || dates.chosen.endsAt <= now) {
    throw conflict('event_over', 'This event is over or cancelled, so it cannot be changed.');
  }
  const { edits, pattern } = planRevision({ ...dates, scope: target.scope, changes, now });
  if (edits.some((edit) => differs(edit, 'priceCents') && edit.after.priceCents > 0)) {
    demandSelling(tx, standing);
  }
  const differing = edits
    .filter(({ before, kept }) => kept.length > 0 && before.status === 'scheduled')
    .map(({ after, kept }) => ({ ...after, fields: kept }));
  return { ...dates, pattern, edits: edits.filter(isChange), differing };
}

const isOn = ({ after }) => after.status === 'scheduled';

/** The time and the venue as they were before each last changed. */
function earlierOf(edit) {
  const { startsAt, endsAt, timeZone, utcOffsetMinutes, venueLabel, earlier } = edit.before;
  const until = edit.after.updatedAt;
  const time = { until, startsAt, endsAt, timeZone, utcOffsetMinutes };
  return {
    ...earlier,
    ...(differs(edit, 'startsAt', 'endsAt') && { time }),
    ...(differs(edit, 'venueLabel', 'venueLink', 'lat', 'lng') && { venue: { until, venueLabel } }),
  };
}

async function store(tx, edit, note) {
  const { before, after } = edit;
  if (isOn(edit) && movedFrom(before, after)) after.note = note || null;
  if (movedFrom(before, after)) after.earlier = earlierOf(edit);
  if (differs(edit, 'startsAt', 'lat', 'lng')) after.movedAt = after.updatedAt;
  await tx.db.run(sql`
    ${update('events', [...EDITABLE_COLUMNS, 'note', 'movedAt', 'earlier'], after)},
      version = version + 1, revision = revision + 1
    where id = ${after.id}`);
  tx.publish('events', after.id);
}

async function tellOfMoves(tx, edits, { note, actorId }) {
  const moves = edits
    .map(({ before, after }) => ({ ...after, before, was: movedFrom(before, after) }))
    .filter(({ was }) => was);
  const factsOf = ({ was }) => ({ was, note });
  await tellAttendees(tx, moves, 'event_changed', factsOf);
  // Nobody can be on a date that has not opened, though members may be planning around it.
  if (moves.some(({ before }) => rsvpWindow(before, tx.clock.now()) === 'not_open')) {
    await tellOtherMembers(tx, moves, 'date_moved', factsOf, actorId);
  }
}

/** How many dates an edit would change, and which would keep fields of their own. */
export const previewEdit = (ctx, request) =>
  ctx.transaction(async (tx) => {
    const { edits, differing } = await planEdit(tx, request);
    return { dateCount: edits.filter(isOn).length, differing };
  });

/**
 * Changes one event or, for the scope 'following', it, its series and the later dates. Called-off
 * ones follow silently, so that they fit if they are put back on. Resolves to `{ differing }`.
 */
export function editEvent(ctx, request) {
  const { userId: actorId, changes } = request;
  return ctx.transaction(async (tx) => {
    const { chosen, series, pattern, edits: all, differing } = await planEdit(tx, request);
    for (const edit of all) await store(tx, edit, changes.note);
    if (pattern) await updateSeries(tx, { ...series, pattern });
    if (series) await planEndingNotice(tx, series.id);

    const edits = all.filter(isOn);
    await syncQueues(tx, edits, actorId);
    await tellOfMoves(tx, edits, { note: changes.note, actorId });
    tx.publish('groupItems', chosen.groupId);
    return { differing };
  });
}
