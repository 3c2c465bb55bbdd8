import { badInput, conflict, notFound } from '#core/refusal.js';
import { discountCode } from '#core/schemas/market.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { empty, insert, sql, update } from '#platform/sql.js';
import { toInstant, utcOffsetMinutes } from '#platform/timeZones.js';
import { authorize } from '../groups/access.js';
import { timeZoneOf } from '../groups/timeZone.js';
import { addToGroup, manageItem } from '../market/manage.js';
import { OPEN } from '../ledger/ledger.js';

const uses = (discountId) => sql`
  select count(*) from payments where discount_id = ${discountId} and voided_at is null`;

const DISCOUNTS = sql`
  select d.*, g.currency, (${uses(sql`d.id`)}) as used_count
  from discounts d join groups g on g.id = d.group_id`;

export async function getDiscount({ db }, id) {
  const discount = await db.one(sql`${DISCOUNTS} where d.id = ${id}`);
  if (!discount) throw notFound('code');
  return discount;
}

export async function listDiscounts(ctx, { groupId, userId }, { limit, cursor }) {
  await authorize(ctx, 'organizer', groupId, userId);
  const discounts = await ctx.db.all(sql`
    ${DISCOUNTS} where d.group_id = ${groupId} and d.ended_at is null
      ${afterCursor(cursor, sql`d.code`)}
    order by d.code limit ${limit + 1}`);
  return toPage(discounts, limit, ({ code }) => [code]);
}

/** A wall-clock `validUntil` is read at the group's position. */
async function withInstant(tx, groupId, fields) {
  if (!fields.validUntil) return fields;
  const timeZone = await timeZoneOf(tx, { groupId });
  const validUntil = toInstant(fields.validUntil, timeZone);
  return { ...fields, validUntil, utcOffsetMinutes: utcOffsetMinutes(validUntil, timeZone) };
}

const TERMS = ['appliesTo', 'maxUses', 'validUntil', 'utcOffsetMinutes'];
const STORED = [...TERMS, 'id', 'groupId', 'code', 'percentOff', 'amountOffCents', 'createdAt'];

/** Takes the fields of `newDiscount`. */
export const createDiscount = (ctx, { id, groupId, userId }, fields) =>
  addToGroup(ctx, { groupId, userId }, async (tx) => {
    const blank = { id, groupId, appliesTo: 'all', createdAt: tx.clock.now() };
    const discount = { ...blank, ...(await withInstant(tx, groupId, fields)) };
    if (await tx.db.run(sql`${insert('discounts', STORED, discount)} on conflict do nothing`))
      return;
    const message = 'The group already has this code.';
    throw conflict('code_exists', message, { fields: { code: message } });
  });

export const editDiscount = (ctx, target, changes) =>
  manageItem(ctx, 'discounts', target, async (tx, { id, groupId }) => {
    const terms = await withInstant(tx, groupId, changes);
    await tx.db.run(sql`${update('discounts', TERMS, terms)} where id = ${id}`);
  });

export const endDiscount = (ctx, target) =>
  manageItem(ctx, 'discounts', target, (tx, { id }) =>
    tx.db.run(sql`
      update discounts set ended_at = ${tx.clock.now()} where id = ${id} and ended_at is null`),
  );

const refuse = (reason, message) => badInput({ code: message }, `code_${reason}`);

async function findCode({ db }, typed, groupId, lock) {
  const { data: code, error } = discountCode.safeParse(typed);
  if (error) throw refuse('malformed', error.issues[0].message);
  const discount = await db.one(sql`
    select * from discounts where code = ${code} and group_id = ${groupId}
    order by ended_at desc limit 1 ${lock ? sql`for no key update` : empty}`);
  if (discount) return discount;

  const elsewhere = await db.one(sql`
    select id from discounts where code = ${code} and ended_at is null limit 1`);
  throw elsewhere
    ? refuse('other_group', 'This code is for another group')
    : refuse('unknown', 'Code not found');
}

const discountOfOpenPayment = ({ db, clock }, { itemId, userId }) =>
  db.one(sql`
    select * from discounts where id = (
      select discount_id from payments where item_id = ${itemId} and user_id = ${userId}
        and ${OPEN} and hold_expires_at > ${clock.now()})`);

/**
 * The discount of an order, or null. One that names no code has that of the buyer's open payment,
 * and a hold keeps its discount as it keeps its price. With `lock`, the discount's next use stays
 * free until the transaction ends.
 */
export async function checkCode(ctx, order, item, { lock = false } = {}) {
  const { itemType, userId } = order;
  const kept = (item.held || order.code === undefined) && (await discountOfOpenPayment(ctx, order));
  const { code = kept?.code } = order;
  if (!code) return null;
  if (item.held && kept && kept.code === discountCode.safeParse(code).data) return kept;

  const discount = await findCode(ctx, code, item.groupId, lock);
  const { id, endedAt, validUntil, appliesTo, maxUses } = discount;
  if (endedAt || (validUntil && validUntil < ctx.clock.now())) {
    throw refuse('expired', 'Code expired');
  }
  if (!['all', itemType, item.periodDays && 'membership'].includes(appliesTo)) {
    throw refuse('wrong_item', `This code is only for ${appliesTo}s`);
  }
  if (maxUses !== null) {
    // A new payment replaces the buyer's open one, and so takes over its use.
    const { count } = await ctx.db.one(sql`
      ${uses(id)} and not (item_id = ${item.id} and user_id = ${userId} and ${OPEN})`);
    if (count >= maxUses) throw refuse('used_up', 'This code has been used up');
  }
  return discount;
}
