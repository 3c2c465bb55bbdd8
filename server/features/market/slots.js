import { spotsLeft } from '#core/queue/spots.js';
import { badInput, conflict, demandFuture, notFound } from '#core/refusal.js';
import { toPage } from '#platform/http/paging.js';
import { insert, sql, update } from '#platform/sql.js';
import { toInstant, utcOffsetMinutes } from '#platform/timeZones.js';
import { authorize } from '../groups/access.js';
import { ORGANIZERS } from '../groups/sections.js';
import { cancelSlot } from './cancel.js';
import { BOOKINGS, myClaimJoin, myClaimJson, refundableOn } from './claims.js';
import { IS_HOST_BUSY } from './hosting.js';
import { seesItem } from './kept.js';
import { manageItem } from './manage.js';
import { pageOfPeriod } from './periods.js';

const MAX_UPCOMING = 200;
const EDITABLE = ['startsAt', 'utcOffsetMinutes', 'capacity', 'revision'];

async function readSlots({ db, clock }, viewerId, condition) {
  const kept = { isKept: sql`claim.status = 'confirmed'`, startsAt: sql`s.starts_at` };
  const slots = await db.all(sql`
    select s.*, ${myClaimJson} as my_booking, ${IS_HOST_BUSY} as is_host_busy,
      ${seesItem(kept, clock.now())} as is_visible,
      case when ${ORGANIZERS} then ${refundableOn(sql`s.id`)} end as refund_cents
    from slots s join experiences x on x.id = s.experience_id join groups g on g.id = s.group_id
      ${myClaimJoin(BOOKINGS, sql`s.id`, viewerId)}
      left join memberships m on m.group_id = g.id and m.user_id = ${viewerId}
    where ${condition} order by s.starts_at`);
  return slots.map((slot) => ({
    ...slot,
    spotsLeft: slot.isHostBusy ? 0 : spotsLeft(slot, slot.bookedCount),
  }));
}

export const slotsAfter = (ctx, time, experienceId, viewerId) =>
  readSlots(
    ctx,
    viewerId,
    sql`s.experience_id = ${experienceId} and s.cancelled_at is null and s.starts_at > ${time}`,
  );

export async function getSlot(ctx, id, viewerId) {
  const [slot] = await readSlots(ctx, viewerId, sql`s.id = ${id}`);
  if (!slot) throw notFound('slot');
  return slot;
}

/** Those of all the group's experiences, for its organizers. */
export async function listGroupSlots(ctx, { groupId, userId }, query) {
  await authorize(ctx, 'organizer', groupId, userId);
  const rows = await ctx.db.all(sql`
    select s.*, x.title, x.time_zone from slots s join experiences x on x.id = s.experience_id
    where s.group_id = ${groupId} and s.cancelled_at is null
      ${pageOfPeriod('s', ctx.clock.now(), query)}`);
  return toPage(rows, query.limit, ({ startsAt, id }) => [startsAt, id]);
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
  const others = await slotsAfter(tx, tx.clock.now(), id, null);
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
