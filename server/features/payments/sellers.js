import { sql } from '#platform/sql.js';
import { eventSeller } from '../events/seller.js';
import { planSeller } from '../market/sellers/plan.js';
import { listingSeller, slotSeller } from '../market/sellers/spots.js';

/**
 * What checkout needs to know of each type of item.
 *
 * - `find(ctx, itemId, userId)`: the item with its price and limits, and `held`, the person's hold.
 * - `lock(tx, { itemId, userId })`: takes the locks under which its spots and payments change.
 * - `hold(tx, item, { userId, quantity, paymentId })`: resolves to `{ priceCents, holdExpiresAt }`.
 * - `confirm(tx, payment)`: if the hold stands, gives the item, marks the payment paid, and says so.
 * - `release(tx, payment, actorId)`: takes back what the payment holds or has bought.
 */
export const SELLERS = {
  event: eventSeller,
  listing: listingSeller,
  experience: slotSeller,
  membership: planSeller,
};

/** Runs `work(tx, payment, seller)` on a payment as it stands under its item's lock. */
export const withPaymentLocked = (ctx, { id, itemType, itemId, userId }, work) =>
  ctx.transaction(async (tx) => {
    const seller = SELLERS[itemType];
    await seller.lock(tx, { itemId, userId });
    const payment = await tx.db.one(sql`select * from payments where id = ${id} for no key update`);
    return work(tx, payment, seller);
  });
