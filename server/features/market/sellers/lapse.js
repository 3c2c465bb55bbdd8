import { sql } from '#platform/sql.js';
import { lockItem } from '../manage.js';
import { OPEN } from '../../ledger/ledger.js';

/** Locks a listing, slot or plan, and voids and returns its payments whose time has run out. */
export async function lockAndLapse(tx, table, { itemId, userId }) {
  await lockItem(tx, table, itemId, userId);
  const now = tx.clock.now();
  return tx.db.all(sql`
    update payments set status = 'failed', voided_at = ${now}
    where item_id = ${itemId} and ${OPEN} and hold_expires_at <= ${now} returning *`);
}
