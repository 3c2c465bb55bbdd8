import { canBeCovered } from '#core/refundCover.js';
import { notFound } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { IS_GIVEN_UP } from '../ledger/refundFailures.js';
import { seesItem } from '../market/kept.js';

/** For a membership, which runs from when it is paid for. */
export const NO_DATE = { startsAt: null, utcOffsetMinutes: null, timeZone: null };

/** SQL for the date of an event, listing or slot, with an event's capacity. */
export const itemOf = (id) => sql`
  select starts_at, time_zone, utc_offset_minutes, capacity from events where id = ${id}
  union all select starts_at, time_zone, utc_offset_minutes, null from listings where id = ${id}
  union all select starts_at, time_zone, utc_offset_minutes, null
  from slots s join experiences x on x.id = s.experience_id where s.id = ${id}
  limit 1`;

const KEPT = {
  isKept: sql`p.item_type <> 'event' and p.status = 'succeeded'`,
  startsAt: sql`item.starts_at`,
};

const payments = (now) => sql`
  select p.*, g.name as group_name, u.display_name as buyer_name, d.code,
    case when ${seesItem(KEPT, now)} then json_build_object('startsAt', iso(item.starts_at),
      'timeZone', item.time_zone, 'utcOffsetMinutes', item.utc_offset_minutes) end as date_today,
    item.capacity as event_capacity, coalesce(${IS_GIVEN_UP}, false) as refund_failed,
    r.id is not null and r.due_at is null as is_refund_settled
  from payments p join groups g on g.id = p.group_id join users u on u.id = p.user_id
    left join memberships m on m.group_id = g.id and m.user_id = p.user_id
    left join discounts d on d.id = p.discount_id left join refunds r on r.id = p.id
    left join lateral (${itemOf(sql`p.item_id`)}) item on true`;

// Free registrations and bookings have a payment too, but it is of no interest as money.
const IS_SALE = sql`p.paid_at is not null and p.subtotal_cents > 0`;

function toPayment(row, now) {
  const isOpen = !row.paidAt && !row.voidedAt && row.holdExpiresAt > now;
  const dated = { ...row, ...(row.periodDays ? NO_DATE : row.dateToday) };
  const isRequested = row.refundRequest === 'open' && !row.isUncovered;
  return {
    ...dated,
    awaitsCover:
      isRequested && canBeCovered({ capacity: row.eventCapacity, startsAt: dated.startsAt }, now),
    refundSent: row.isRefundSettled && !row.refundFailed,
    isOpen,
    holdExpiresAt: row.paidAt ? null : row.holdExpiresAt,
    clientSecret: isOpen ? row.clientSecret : null,
    pageUrl: isOpen ? `/pay/${row.clientSecret}` : null,
  };
}

async function findPayment({ db, clock }, condition) {
  const row = await db.one(sql`${payments(clock.now())} where ${condition}`);
  if (!row) throw notFound('payment');
  return toPayment(row, clock.now());
}

export const getPayment = (ctx, id) => findPayment(ctx, sql`p.id = ${id}`);

export const getMyPayment = (ctx, { id, userId }) =>
  findPayment(ctx, sql`p.id = ${id} and p.user_id = ${userId}`);

export const getPaymentBySecret = (ctx, clientSecret) =>
  findPayment(ctx, sql`p.client_secret = ${clientSecret}`);

async function listSales({ db, clock }, condition, { limit, cursor }) {
  const rows = await db.all(sql`
    ${payments(clock.now())} where ${condition} and ${IS_SALE}
      ${afterCursor(cursor, sql`p.paid_at, p.id`, 'desc')}
    order by p.paid_at desc, p.id desc limit ${limit + 1}`);
  const sales = rows.map((row) => toPayment(row, clock.now()));
  return toPage(sales, limit, ({ paidAt, id }) => [paidAt, id]);
}

const filter = (column, value) => (value ? sql`and ${column} = ${value}` : empty);

export const listMyPayments = (ctx, userId, query) =>
  listSales(ctx, sql`p.user_id = ${userId} ${filter(sql`p.item_id`, query.itemId)}`, query);

export async function listGroupPayments(ctx, { groupId, userId }, query) {
  await authorize(ctx, 'organizer', groupId, userId);
  const condition = sql`p.group_id = ${groupId}
    ${filter(sql`p.refund_request`, query.refundRequest)}
    ${filter(sql`p.item_type`, query.itemType)} ${filter(sql`p.user_id`, query.userId)}`;
  return listSales(ctx, condition, query);
}

export async function summarizePayments(ctx, { groupId, userId }) {
  const { currency, payoutAccountId } = await authorize(ctx, 'organizer', groupId, userId);
  // The rollup's last row is the total, and is there even without payments.
  const rows = await ctx.db.all(sql`
    select item_type, count(*) as payment_count, coalesce(sum(total_cents), 0) as gross_cents,
      coalesce(sum(total_cents) filter (where status = 'refunded'), 0) as refunded_cents,
      coalesce(sum(total_cents) filter (where status = 'succeeded'), 0) as net_cents,
      count(*) filter (where refund_request = 'open') as open_requests
    from payments p where group_id = ${groupId} and ${IS_SALE}
    group by rollup (item_type) order by item_type nulls last`);
  return { ...rows.pop(), byType: rows, currency, payoutConnected: payoutAccountId !== null };
}
