import { notFound } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';

const PAYMENTS = sql`
  select p.*, g.name as group_name, u.display_name as buyer_name, d.code,
    e.starts_at, e.utc_offset_minutes, e.time_zone,
    r.id is not null and r.due_at is null as refund_sent
  from payments p join groups g on g.id = p.group_id join users u on u.id = p.user_id
    left join discounts d on d.id = p.discount_id left join refunds r on r.id = p.id
    left join events e on e.id = p.item_id`;

// Free registrations and bookings have a payment too, but it is of no interest as money.
const IS_SALE = sql`p.paid_at is not null and p.subtotal_cents > 0`;

function toPayment(row, now) {
  const isOpen = !row.paidAt && !row.voidedAt && row.holdExpiresAt > now;
  return {
    ...row,
    isOpen,
    holdExpiresAt: row.paidAt ? null : row.holdExpiresAt,
    clientSecret: isOpen ? row.clientSecret : null,
    pageUrl: isOpen ? `/pay/${row.clientSecret}` : null,
  };
}

async function findPayment({ db, clock }, condition) {
  const row = await db.one(sql`${PAYMENTS} where ${condition}`);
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
    ${PAYMENTS} where ${condition} and ${IS_SALE}
      ${afterCursor(cursor, sql`p.paid_at, p.id`, 'desc')}
    order by p.paid_at desc, p.id desc limit ${limit + 1}`);
  const payments = rows.map((row) => toPayment(row, clock.now()));
  return toPage(payments, limit, ({ paidAt, id }) => [paidAt, id]);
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
