import { randomUUID } from 'node:crypto';
import { insert, raw, sql } from '#platform/sql.js';
import { newClientSecret, OPEN, voidPayments } from '../ledger/ledger.js';
import { notify } from '../notices/notify.js';

const FREE = { subtotalCents: 0, discountCents: 0, totalCents: 0, discountId: null };

/**
 * For locked listings or slots whose price has become 0: whoever is paying gets their spots for
 * nothing. The open payment is replaced, so that a card which is charged after all is refunded.
 */
export async function confirmHoldersFree(tx, seller, itemIds) {
  const { kind } = seller;
  const open = await tx.db.all(sql`
    select * from payments where item_id = any (${itemIds}::uuid[]) and ${OPEN}
      and hold_expires_at > ${tx.clock.now()}`);
  for (const held of open) {
    const { itemId, userId, groupId, link } = held;
    const fresh = { id: randomUUID(), clientSecret: newClientSecret(), providerRef: null };
    const payment = { ...held, ...FREE, ...fresh };
    await voidPayments(tx, itemId, [userId]);
    await tx.db.run(insert('payments', Object.keys(payment), payment));
    await tx.db.run(sql`
      update ${raw(kind.claims)} set payment_id = ${payment.id}, price_cents = 0
      where ${kind.itemId} = ${itemId} and payment_id = ${held.id}`);
    await seller.confirm(tx, payment);
    await notify(tx, [{ kind: 'made_free', userId, groupId, itemId, link }]);
  }
}
