import { rsvpWindow } from '#core/queue/spots.js';
import { conflict } from '#core/refusal.js';
import { SETTING_NAMES } from '#core/schemas/events.js';
import { sql, update } from '#platform/sql.js';
import { authorizeLocked } from '../groups/access.js';
import { demandSelling } from '../ledger/selling.js';
import { aboutEvent, movedFrom } from '../notices/about.js';
import { applyToQueue } from './queue/entry.js';
import { shortenHolds } from './queue/store.js';
import { authorizeEvent, lockInScope } from './access.js';
import { readAttendees, tellAttendees } from './attendees.js';
import { EDITABLE_COLUMNS } from './fields.js';
import { announceOpening } from './milestones.js';
import { planRevision } from './revise.js';
import { TIME_FIELDS } from './schedule.js';

const differs = ({ before, after }, ...names) => names.some((name) => before[name] !== after[name]);

async function store(tx, edit, { note, actorId }) {
  const { before, after } = edit;
  if (edit.was) after.note = note || null;
  if (differs(edit, 'startsAt', 'lat', 'lng')) after.movedAt = after.updatedAt;
  await tx.db.run(sql`
    ${update('events', [...EDITABLE_COLUMNS, 'note', 'movedAt'], after)},
      version = version + 1, revision = revision + 1
    where id = ${after.id}`);
  if (after.startsAt < before.startsAt) await shortenHolds(tx, after);
  const commands = differs(edit, 'capacity') ? [{ type: 'capacity', actorId }] : [];
  await applyToQueue(tx, after.id, commands);
  tx.publish('events', after.id);
}

async function tellOfEdits(tx, edits, note) {
  const byId = new Map(edits.map((edit) => [edit.after.id, edit]));
  const attendees = await readAttendees(
    tx,
    edits.map(({ after }) => after),
  );
  await tellAttendees(tx, attendees, (eventId, laterDates) => {
    const { after, was } = byId.get(eventId);
    return { ...aboutEvent(after), kind: 'event_changed', facts: { was, laterDates, note } };
  });
}

/** Changes one event or, for the scope 'following', it and its series' later dates. */
export function editEvent(ctx, { eventId, userId, scope, changes }) {
  return ctx.transaction(async (tx) => {
    const found = await authorizeEvent(tx, 'organizer', eventId, userId);
    const standing = await authorizeLocked(tx, 'organizer', found.groupId, userId);
    const { chosen, events } = await lockInScope(tx, found, scope);
    const now = tx.clock.now();
    if (chosen.status !== 'scheduled' || chosen.endsAt <= now) {
      throw conflict('event_over', 'This event is over or cancelled, so it cannot be changed.');
    }

    const revise = planRevision(chosen, changes, now);
    const edits = events
      .map((before) => ({ before, after: revise(before) }))
      .filter((edit) => differs(edit, ...SETTING_NAMES, ...TIME_FIELDS, 'startsAt', 'timeZone'))
      .map((edit) => ({ ...edit, was: movedFrom(edit.before, edit.after) }));
    if (edits.some((edit) => differs(edit, 'priceCents') && edit.after.priceCents > 0)) {
      demandSelling(tx, standing);
    }

    for (const edit of edits) await store(tx, edit, { note: changes.note, actorId: userId });
    await tellOfEdits(
      tx,
      edits.filter(({ was }) => was),
      changes.note,
    );
    const opened = edits.find(
      ({ before, after }) =>
        rsvpWindow(before, now) === 'not_open' && rsvpWindow(after, now) === 'open',
    );
    if (opened) await announceOpening(tx, opened.after, userId);
    tx.publish('groupItems', found.groupId);
  });
}
