import { spotsLeft } from '#core/queue/spots.js';
import { badInput, conflict, demandFuture, notFound } from '#core/refusal.js';
import { insert, sql, update } from '#platform/sql.js';
import { toInstant, utcOffsetMinutes } from '#platform/timeZones.js';
import { cancelSlot } from './cancel.js';
import { BOOKINGS, myClaimJoin, myClaimJson } from './claims.js';
import { manageItem } from './manage.js';

const MAX_UPCOMING = 200;
const EDITABLE = ['startsAt', 'utcOffsetMinutes', 'capacity', 'revision'];

async function readSlots({ db }, viewerId, condition) {
  const slots = await db.all(sql`
    select s.*, ${myClaimJson} as my_booking
    from slots s ${myClaimJoin(BOOKINGS, sql`s.id`, viewerId)}
    where ${condition} order by s.starts_at`);
  return slots.map((slot) => ({ ...slot, spotsLeft: spotsLeft(slot, slot.bookedCount) }));
}

export const upcomingSlots = (ctx, experienceId, viewerId) =>
  readSlots(
    ctx,
    viewerId,
    sql`s.experience_id = ${experienceId} and s.cancelled_at is null
      and s.starts_at > ${ctx.clock.now()}`,
  );

export async function getSlot(ctx, id, viewerId) {
  const [slot] = await readSlots(ctx, viewerId, sql`s.id = ${id}`);
  if (!slot) throw notFound('slot');
  return slot;
}

function capacityOf({ format }, capacity) {
  if (format === 'group') {
    if (!capacity) throw badInput({ capacity: 'Enter how many people can come.' });
    return capacity;
  }
  if (capacity > 1) throw badInput({ capacity: 'A one-to-one slot has one spot.' });
  return 1;
}

async function newStart(tx, { id, timeZone }, time) {
  const startsAt = toInstant(time, timeZone);
  demandFuture('startsAt', startsAt, tx.clock.now());
  const others = await upcomingSlots(tx, id, null);
  if (others.some((slot) => slot.startsAt === startsAt)) {
    const message = 'There is already a slot at this time.';
    throw conflict('slot_exists', message, { fields: { startsAt: message } });
  }
  return { startsAt, utcOffsetMinutes: utcOffsetMinutes(startsAt, timeZone), count: others.length };
}

/** Takes the fields of `newSlot`. */
export const createSlot = (ctx, { id, experienceId, userId }, fields) =>
  manageItem(ctx, 'experiences', { id: experienceId, userId }, async (tx, experience) => {
    if (experience.endedAt) throw conflict('cancelled', 'This experience has ended.');
    const capacity = capacityOf(experience, fields.capacity);
    const { count, ...start } = await newStart(tx, experience, fields.startsAt);
    if (count >= MAX_UPCOMING) {
      throw conflict('too_many_slots', `An experience has at most ${MAX_UPCOMING} upcoming slots.`);
    }
    const slot = { id, experienceId, groupId: experience.groupId, capacity, revision: 0, ...start };
    await tx.db.run(insert('slots', Object.keys(slot), slot));
  });

const experienceOf = ({ db }, slot) =>
  db.one(sql`select * from experiences where id = ${slot.experienceId}`);

function demandUpcoming({ clock }, slot) {
  if (slot.startsAt <= clock.now()) throw conflict('started', 'This slot has started.');
}

export const editSlot = (ctx, target, { startsAt, capacity }) =>
  manageItem(ctx, 'slots', target, async (tx, slot) => {
    if (slot.cancelledAt) throw conflict('cancelled', 'This slot was cancelled.');
    demandUpcoming(tx, slot);
    const experience = await experienceOf(tx, slot);
    const moves = startsAt && toInstant(startsAt, experience.timeZone) !== slot.startsAt;
    if (moves && slot.bookedCount > 0) {
      throw conflict('booked', 'People have booked this time. Cancel the slot and add another.');
    }
    const changes = {
      capacity: capacityOf(experience, capacity ?? slot.capacity),
      revision: slot.revision + 1,
      ...(moves && (await newStart(tx, experience, startsAt))),
    };
    await tx.db.run(sql`${update('slots', EDITABLE, changes)} where id = ${slot.id}`);
  });

export const deleteSlot = (ctx, target) =>
  manageItem(ctx, 'slots', target, async (tx, slot) => {
    if (slot.cancelledAt) return;
    demandUpcoming(tx, slot);
    const { title, timeZone } = await experienceOf(tx, slot);
    await cancelSlot(tx, { ...slot, title, timeZone });
  });
