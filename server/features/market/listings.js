import { badInput, conflict, demandFuture, notFound } from '#core/refusal.js';
import { demand, isOrganizer } from '#core/access.js';
import { deadlineFault } from '#core/timeRules.js';
import { toPage } from '#platform/http/paging.js';
import { insert, sql, update } from '#platform/sql.js';
import { toInstant, utcOffsetMinutes } from '#platform/timeZones.js';
import { authorize } from '../groups/access.js';
import { ORGANIZERS } from '../groups/sections.js';
import { followingPin, timeZoneOf } from '../groups/timeZone.js';
import { announce } from '../notices/notify.js';
import { shortenPayments } from '../ledger/ledger.js';
import { demandSelling } from '../ledger/selling.js';
import { cancelListing } from './cancel.js';
import { refundableOn, REGISTRATIONS } from './claims.js';
import { seesItem } from './kept.js';
import { LISTING_CARD_COLUMNS, listingCardJoins, toListingCard } from './listingCard.js';
import { confirmHoldersFree } from './madeFree.js';
import { addToGroup, manageItem } from './manage.js';
import { tellOfMove } from './moves.js';
import { pageOfPeriod } from './periods.js';
import { planReminders } from './reminders.js';
import { listingSeller } from './sellers/spots.js';

const EDITABLE = [
  'title',
  'description',
  'priceCents',
  'capacity',
  'status',
  'venueLabel',
  'venueLink',
  'lat',
  'lng',
  'startsAt',
  'registrationDeadline',
  'timeZone',
  'utcOffsetMinutes',
  'deadlineUtcOffsetMinutes',
  'revision',
  'updatedAt',
];
const STORED = [...EDITABLE, 'id', 'groupId', 'authorId', 'kind', 'planId', 'createdAt'];
const DEFAULTS = { description: '', priceCents: 0, status: 'open', revision: 0 };

export async function getListing({ db, clock }, id, viewerId) {
  const kept = { isKept: sql`claim.status = 'confirmed'`, startsAt: sql`l.starts_at` };
  const row = await db.one(sql`
    select ${LISTING_CARD_COLUMNS}, g.visibility, m.role, m.status as member_status,
      ${seesItem(kept, clock.now())} as is_visible,
      case when ${ORGANIZERS} then ${refundableOn(sql`l.id`)} end as refund_cents
    from listings l join groups g on g.id = l.group_id ${listingCardJoins(viewerId)}
      left join memberships m on m.group_id = g.id and m.user_id = ${viewerId}
    where l.id = ${id} and g.deleted_at is null`);
  if (!row) throw notFound('listing');
  const standing = { ...row, status: row.memberStatus };
  if (!row.isVisible) demand('view', standing);
  return { ...toListingCard(row), canManage: isOrganizer(standing) };
}

export async function listGroupListings(ctx, { groupId, userId }, query) {
  await authorize(ctx, 'view', groupId, userId);
  const rows = await ctx.db.all(sql`
    select ${LISTING_CARD_COLUMNS}
    from listings l join groups g on g.id = l.group_id ${listingCardJoins(userId)}
    where l.group_id = ${groupId} and l.status <> 'cancelled'
      ${pageOfPeriod('l', ctx.clock.now(), query)}`);
  return toPage(rows.map(toListingCard), query.limit, ({ startsAt, id }) => [startsAt, id]);
}

/** The listing's times after `changes`. A deadline that was the start moves with the start. */
async function timesAfter(tx, before, changes) {
  const timeZone = await timeZoneOf(tx, { ...before, ...changes });
  const read = (field) => changes[field] && toInstant(changes[field], timeZone);
  const kept = (field) =>
    before[field] > tx.clock.now()
      ? followingPin(before[field], before, { ...before, ...changes, timeZone })
      : before[field];
  const startsAt = read('startsAt') ?? kept('startsAt');
  const registrationDeadline =
    read('registrationDeadline') ??
    (before.registrationDeadline === before.startsAt ? startsAt : kept('registrationDeadline'));

  for (const [field, time] of Object.entries({ startsAt, registrationDeadline })) {
    if (time !== before[field]) demandFuture(field, time, tx.clock.now());
  }
  const fault = deadlineFault(registrationDeadline, startsAt);
  if (fault) throw badInput({ registrationDeadline: fault });
  return {
    timeZone,
    startsAt,
    registrationDeadline,
    utcOffsetMinutes: utcOffsetMinutes(startsAt, timeZone),
    deadlineUtcOffsetMinutes: utcOffsetMinutes(registrationDeadline, timeZone),
  };
}

/** Shared, so that a change of the plan cannot miss this listing. */
async function planOnSale({ db }, { groupId, planId }) {
  const plan = await db.one(sql`
    select id as plan_id, price_cents from plans
    where id = ${planId} and group_id = ${groupId} and ended_at is null for share`);
  if (!plan) throw badInput({ planId: 'Choose a plan that the group sells.' });
  return plan;
}

/** Takes the fields of `newListing`. */
export const createListing = (ctx, { id, groupId, userId }, { planId, ...fields }) =>
  addToGroup(ctx, { groupId, userId }, async (tx, standing) => {
    const now = tx.clock.now();
    const listing = {
      ...DEFAULTS,
      ...fields,
      ...(await timesAfter(tx, { groupId }, fields)),
      ...(fields.kind === 'membership' && (await planOnSale(tx, { groupId, planId }))),
      id,
      groupId,
      authorId: userId,
      createdAt: now,
      updatedAt: now,
    };
    if (listing.priceCents > 0) demandSelling(tx, standing);
    await tx.db.run(insert('listings', STORED, listing));
    await announce(tx, {
      groupId,
      except: [userId],
      kind: 'new_listing',
      itemId: id,
      link: `/listing/${id}`,
    });
    tx.publish('groupItems', groupId);
  });

function statusAfter(now, before, { status, registrationDeadline }) {
  if (status === 'open' && registrationDeadline <= now) {
    throw badInput({ registrationDeadline: 'Choose a later deadline to open registration again.' });
  }
  const isExtended = before.registrationDeadline <= now && registrationDeadline > now;
  return status ?? (isExtended ? 'open' : before.status);
}

/** No hold outlasts the start. */
async function shortenRegistrationHolds(tx, { id, startsAt }) {
  await tx.db.run(sql`
    update registrations set hold_expires_at = ${startsAt}
    where listing_id = ${id} and status = 'pending_payment' and hold_expires_at > ${startsAt}`);
  await shortenPayments(tx, id, startsAt);
}

export const editListing = (ctx, target, changes) =>
  manageItem(ctx, 'listings', target, async (tx, before, standing) => {
    if (before.status === 'cancelled') throw conflict('cancelled', 'This listing was cancelled.');
    const now = tx.clock.now();
    const edited = { ...changes, ...(await timesAfter(tx, before, changes)) };
    const status = statusAfter(now, before, edited);
    const after = { ...before, ...edited, status, revision: before.revision + 1, updatedAt: now };

    if (after.priceCents !== before.priceCents) {
      if (before.planId) throw badInput({ priceCents: 'Change the price on the plan.' });
      if (after.priceCents > 0) demandSelling(tx, standing);
    }
    if (before.planId && status === 'open' && before.status === 'closed') {
      await planOnSale(tx, before);
    }
    await tx.db.run(sql`${update('listings', EDITABLE, after)} where id = ${before.id}`);
    if (after.startsAt !== before.startsAt && !before.planId) {
      await planReminders(tx, REGISTRATIONS, before.id);
    }
    if (after.priceCents === 0) await confirmHoldersFree(tx, listingSeller, [before.id]);
    if (after.startsAt < before.startsAt) await shortenRegistrationHolds(tx, after);
    await tellOfMove(tx, REGISTRATIONS, [after.id], {
      before,
      after,
      link: `/listing/${after.id}`,
    });
    tx.publish('groupItems', before.groupId);
  });

export const deleteListing = (ctx, target) =>
  manageItem(ctx, 'listings', target, async (tx, listing) => {
    if (listing.status === 'cancelled') return;
    if (listing.startsAt <= tx.clock.now() && !listing.planId) {
      throw conflict('started', 'This has started. Refund its payments one by one instead.');
    }
    await cancelListing(tx, listing);
  });
