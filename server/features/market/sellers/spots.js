import { registrationState } from '#core/listings.js';
import { spotsLeft } from '#core/queue/spots.js';
import { notFound } from '#core/refusal.js';
import { MAX_QUANTITY } from '#core/schemas/market.js';
import { sql } from '#platform/sql.js';
import { BOOKINGS, endClaims, REGISTRATIONS } from '../claims.js';
import { confirmSpots, holdSpots, lastClaim } from '../holds.js';
import { IS_HOST_BUSY } from '../hosting.js';
import { planReminders } from '../reminders.js';
import { lockHost } from '../../groups/locks.js';
import { aboutPayment } from '../../notices/about.js';
import { notify } from '../../notices/notify.js';
import { markPaid } from '../../ledger/ledger.js';
import { lapsedNotice } from '../../ledger/notices.js';
import { lockAndLapse } from './lapse.js';

const paidBy = (payments) => sql`and payment_id = any (${payments.map(({ id }) => id)}::uuid[])`;

/** `read(ctx, id)` gives the item with `closed`, the reason if nobody new can get on it. */
const spotSeller = (kind, { name, read, onLocked, onConfirmed }) => ({
  kind,

  async find(ctx, id, userId) {
    const [item, claim] = await Promise.all([read(ctx, id), lastClaim(ctx, kind, id, userId)]);
    if (!item) throw notFound(name);
    return {
      ...item,
      spotsLeft: spotsLeft(item, item.takenCount),
      minQuantity: 1,
      maxQuantity: item.isSingle ? 1 : MAX_QUANTITY,
      claim,
      isMine: claim?.status === 'confirmed',
      held: claim?.status === 'pending_payment' ? claim : null,
    };
  },

  async lock(tx, target) {
    const lapsed = await lockAndLapse(tx, kind.items, target);
    await onLocked?.(tx, target.itemId);
    if (lapsed.length === 0) return;
    await endClaims(tx, kind, target.itemId, paidBy(lapsed), { refunded: false });
    await notify(tx, lapsed.map(lapsedNotice));
  },

  hold: (tx, item, request) => holdSpots(tx, kind, item, request),

  async confirm(tx, payment) {
    if (!(await confirmSpots(tx, kind, payment))) return false;
    await markPaid(tx, payment.id);
    if (!payment.periodDays) await planReminders(tx, kind, payment.itemId, paidBy([payment]));
    await onConfirmed?.(tx, payment);
    return true;
  },

  release: (tx, payment) =>
    endClaims(tx, kind, payment.itemId, paidBy([payment]), { refunded: true }),
});

const WHY_CLOSED = { cancelled: 'This listing was cancelled.', closed: 'Registration has closed.' };

export const listingSeller = spotSeller(REGISTRATIONS, {
  name: 'listing',
  async read({ db, clock }, id) {
    const listing = await db.one(sql`
      select l.*, '/listing/' || l.id as link, p.period_days, p.id is not null as is_single
      from listings l left join plans p on p.id = l.plan_id where l.id = ${id}`);
    return listing && { ...listing, closed: WHY_CLOSED[registrationState(listing, clock.now())] };
  },
});

const hostOf = (slotId) => sql`
  select x.host_id from slots s join experiences x on x.id = s.experience_id where s.id = ${slotId}`;

async function tellHost(tx, payment) {
  const { hostId } = await tx.db.one(hostOf(payment.itemId));
  const { userId, link } = payment;
  await notify(tx, [
    {
      ...aboutPayment(payment),
      kind: 'booked',
      userId: hostId,
      actorId: userId,
      sourceId: userId,
      link,
    },
  ]);
}

export const slotSeller = spotSeller(BOOKINGS, {
  name: 'slot',
  read: ({ db, clock }, id) =>
    db.one(sql`
      select s.*, s.booked_count as taken_count, x.title, x.price_cents, x.time_zone,
        '/experience/' || x.id as link, x.format = 'one_to_one' as is_single,
        case when s.cancelled_at is not null then 'This slot was cancelled.'
          when s.starts_at <= ${clock.now()} then 'This slot has started.'
          when ${IS_HOST_BUSY} then 'The host is already booked at this time.' end as closed
      from slots s join experiences x on x.id = s.experience_id where s.id = ${id}`),
  onLocked: (tx, slotId) => lockHost(tx, hostOf(slotId)),
  onConfirmed: tellHost,
});
