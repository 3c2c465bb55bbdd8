import { can, demand, isOrganizer } from '#core/access.js';
import { badInput, conflict, notFound } from '#core/refusal.js';
import { addMinutes } from '#core/time.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { asRows, insert, sql, update } from '#platform/sql.js';
import { utcOffsetMinutes } from '#platform/timeZones.js';
import { authorize, getStanding } from '../groups/access.js';
import { followingPin, timeZoneOf } from '../groups/timeZone.js';
import { demandSelling } from '../ledger/selling.js';
import { cancelSlot } from './cancel.js';
import { BOOKINGS } from './claims.js';
import {
  EXPERIENCE_CARD_COLUMNS,
  experienceCardJoins,
  toExperienceCard,
} from './experienceCard.js';
import { demandHostFree, tellOfNewHost } from './hosting.js';
import { KEPT_AFTER_START } from './kept.js';
import { confirmHoldersFree } from './madeFree.js';
import { addToGroup, manageItem } from './manage.js';
import { tellOfMove } from './moves.js';
import { slotSeller } from './sellers/spots.js';
import { slotsAfter } from './slots.js';

const EDITABLE = [
  'title',
  'description',
  'hostId',
  'priceCents',
  'durationMin',
  'venueLabel',
  'venueLink',
  'lat',
  'lng',
  'timeZone',
];
const STORED = [...EDITABLE, 'id', 'groupId', 'format', 'createdAt'];

const cards = (now) => sql`
  select ${EXPERIENCE_CARD_COLUMNS}
  from experiences x join groups g on g.id = x.group_id ${experienceCardJoins(now)}`;

export async function getExperience(ctx, id, viewerId) {
  const now = ctx.clock.now();
  const row = await ctx.db.one(sql`${cards(now)} where x.id = ${id}`);
  if (!row) throw notFound('experience');
  const [standing, recent] = await Promise.all([
    getStanding(ctx, row.groupId, viewerId),
    slotsAfter(ctx, addMinutes(now, -KEPT_AFTER_START), id, viewerId),
  ]);
  const visible = recent.filter(({ isVisible }) => isVisible);
  if (visible.length === 0) demand('view', standing);
  return {
    ...toExperienceCard(row),
    ...(!can('view', standing) && { nextSlot: null }),
    slots: visible.filter(({ startsAt }) => startsAt > now),
    canManage: isOrganizer(standing),
  };
}

const NO_SLOT = '9999-01-01T00:00:00.000Z';

/** Soonest first, and last those without a free slot. */
export async function listGroupExperiences(ctx, { groupId, userId }, { limit, cursor }) {
  await authorize(ctx, 'view', groupId, userId);
  const key = sql`coalesce(next_slot.starts_at, ${NO_SLOT}), x.id`;
  const rows = await ctx.db.all(sql`
    ${cards(ctx.clock.now())} where x.group_id = ${groupId} and x.ended_at is null
      ${afterCursor(cursor, key)}
    order by ${key} limit ${limit + 1}`);
  const keyOf = ({ nextSlot, id }) => [nextSlot?.startsAt ?? NO_SLOT, id];
  return toPage(rows.map(toExperienceCard), limit, keyOf);
}

async function checked(tx, standing, before, changes) {
  const after = { ...before, ...changes };
  if (after.priceCents > 0 && after.priceCents !== before.priceCents) demandSelling(tx, standing);
  const hasNewHost = after.hostId !== before.hostId;
  if (hasNewHost && !isOrganizer(await getStanding(tx, after.groupId, after.hostId))) {
    throw badInput({ hostId: 'The host must be one of the group’s organizers.' });
  }
  return { ...after, timeZone: await timeZoneOf(tx, after) };
}

/** Takes the fields of `newExperience`. */
export const createExperience = (ctx, { id, groupId, userId }, fields) =>
  addToGroup(ctx, { groupId, userId }, async (tx, standing) => {
    const createdAt = tx.clock.now();
    const blank = { id, groupId, hostId: userId, description: '', priceCents: 0, createdAt };
    await tx.db.run(insert('experiences', STORED, await checked(tx, standing, blank, fields)));
  });

const lockUpcomingSlots = ({ db, clock }, experienceId) =>
  db.all(sql`
    select * from slots
    where experience_id = ${experienceId} and cancelled_at is null and starts_at > ${clock.now()}
    order by id for no key update`);

/** Brings the upcoming slots in line with an edited experience, and resolves to their ids. */
async function reviseSlots(tx, before, after) {
  const slots = (await lockUpcomingSlots(tx, before.id)).map((slot) => {
    const startsAt = followingPin(slot.startsAt, before, after);
    if (startsAt !== slot.startsAt && slot.bookedCount > 0) {
      const lat =
        'This place is in another time zone, so booked times would move. Cancel those slots first.';
      throw conflict('booked', lat, { fields: { lat } });
    }
    return { id: slot.id, startsAt, utcOffsetMinutes: utcOffsetMinutes(startsAt, after.timeZone) };
  });
  await tx.db.run(sql`
    update slots
    set starts_at = edited.starts_at, utc_offset_minutes = edited.utc_offset_minutes,
      revision = slots.revision + 1
    from ${asRows('slots', slots, ['id', 'startsAt', 'utcOffsetMinutes'])} edited
    where slots.id = edited.id`);
  return slots.map(({ id }) => id);
}

export const editExperience = (ctx, target, changes) =>
  manageItem(ctx, 'experiences', target, async (tx, before, standing) => {
    if (before.endedAt) throw conflict('cancelled', 'This experience has ended.');
    const after = await checked(tx, standing, before, changes);
    await tx.db.run(sql`${update('experiences', EDITABLE, after)} where id = ${before.id}`);

    const slotIds = await reviseSlots(tx, before, after);
    await demandHostFree(tx, before, after);
    if (after.priceCents === 0) await confirmHoldersFree(tx, slotSeller, slotIds);
    await tellOfMove(tx, BOOKINGS, slotIds, { before, after, link: `/experience/${before.id}` });
    if (after.hostId !== before.hostId) await tellOfNewHost(tx, after, target.userId);
  });

export const endExperience = (ctx, target) =>
  manageItem(ctx, 'experiences', target, async (tx, { id, title, timeZone, endedAt }) => {
    if (endedAt) return;
    await tx.db.run(sql`update experiences set ended_at = ${tx.clock.now()} where id = ${id}`);
    for (const slot of await lockUpcomingSlots(tx, id)) {
      await cancelSlot(tx, { ...slot, title, timeZone });
    }
  });
