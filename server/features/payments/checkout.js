import { formatMoney, priceOrder } from '#core/money.js';
import { badInput, conflict } from '#core/refusal.js';
import { insert, sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { checkCode } from './discounts.js';
import { newClientSecret, voidPayments } from '../ledger/ledger.js';
import { callProcessor, toCharge } from '../ledger/processor.js';
import { NO_DATE } from './records.js';
import { SELLERS } from './sellers.js';
import { authorizeBuyer, demandSelling } from '../ledger/selling.js';

function demandAgreedTotal({ totalCents: agreed }, { totalCents, currency }) {
  if (agreed === undefined || agreed === totalCents) return;
  const total = formatMoney(totalCents, currency);
  throw conflict('price_changed', `The total has changed to ${total}. Nothing was charged.`);
}

function quantityOf({ held, minQuantity: min, maxQuantity: max }, { quantity }) {
  if (quantity === undefined) return held?.quantity ?? 1;
  if (quantity >= min && quantity <= max) return quantity;
  const message = min === max ? `The quantity here is ${max}.` : `Choose at most ${max}.`;
  throw badInput({ quantity: message });
}

/** What an order would cost. It holds nothing, and does not ask whether there is room. */
export async function quote(ctx, order) {
  const item = await SELLERS[order.itemType].find(ctx, order.itemId, order.userId);
  const { currency, groupName } = await authorize(ctx, 'takePart', item.groupId, order.userId);
  const quantity = quantityOf(item, order);
  const discount = await checkCode(ctx, order, item);
  const unitCents = (item.held ?? item).priceCents;
  return {
    ...priceOrder(unitCents, quantity, discount),
    currency,
    code: discount?.code ?? null,
    quantity,
    unitCents,
    holdExpiresAt: item.held?.holdExpiresAt ?? null,
    isGoing: item.isGoing ?? false,
    isMine: item.isMine ?? item.isGoing ?? false,
    item: {
      refundUntil: null,
      periodDays: null,
      spotsLeft: null,
      ...item,
      ...(item.periodDays && NO_DATE),
      groupName,
    },
  };
}

/** Holds the item and stores an open payment, which a total of 0 settles at once. */
export const checkOut = (ctx, id, order) =>
  ctx.transaction(async (tx) => {
    const { itemType, itemId, userId } = order;
    const seller = SELLERS[itemType];
    await seller.lock(tx, order);
    const item = await seller.find(tx, itemId, userId);
    const standing = await authorizeBuyer(tx, item.groupId, userId);
    if ((item.held ?? item).priceCents > 0) demandSelling(tx, standing);

    const quantity = quantityOf(item, order);
    const hold = await seller.hold(tx, item, { userId, quantity, paymentId: id });
    const discount = await checkCode(tx, order, item, { lock: true });
    const payment = {
      id,
      userId,
      groupId: item.groupId,
      itemType,
      itemId,
      title: item.title,
      link: item.link,
      startsAt: item.startsAt,
      timeZone: item.timeZone,
      utcOffsetMinutes: item.utcOffsetMinutes,
      quantity,
      ...priceOrder(hold.priceCents, quantity, discount),
      currency: standing.currency,
      discountId: hold.priceCents > 0 ? discount?.id : null,
      periodDays: item.periodDays,
      payoutAccountId: standing.payoutAccountId,
      clientSecret: newClientSecret(),
      status: 'pending',
      holdExpiresAt: hold.holdExpiresAt,
      createdAt: tx.clock.now(),
    };
    demandAgreedTotal(order, payment);
    await Promise.all([
      voidPayments(tx, itemId, [userId]),
      tx.db.run(insert('payments', Object.keys(payment), payment)),
    ]);
    if (payment.totalCents === 0) await seller.confirm(tx, payment);
  });

/** Tells the processor of an open payment, unless it knows. This follows the hold's commit. */
export async function startAtProcessor(ctx, payment) {
  if (!payment.isOpen || payment.isStarted) return payment;
  const { providerRef = null } = await callProcessor(ctx, 'startPayment', toCharge(payment));
  // The webhook may have been quicker, with the reference that counts.
  await ctx.db.run(sql`
    update payments set is_started = true, provider_ref = coalesce(provider_ref, ${providerRef})
    where id = ${payment.id}`);
  return { ...payment, providerRef };
}
