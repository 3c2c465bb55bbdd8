import { sql } from '#platform/sql.js';
import { OPEN } from '../ledger/ledger.js';
import { SELLERS } from './sellers.js';

export const lapseJob = {
  name: 'holds',
  // An event's holds lapse through its queue.
  rows: sql`
    select id, hold_expires_at as due_at from payments where ${OPEN} and item_type <> 'event'`,
  async run(ctx, [paymentId]) {
    const held = await ctx.db.one(sql`
      select item_type, item_id, user_id from payments where id = ${paymentId}`);
    // Taking an item's lock lapses what is due on it.
    await ctx.transaction((tx) => SELLERS[held.itemType].lock(tx, held));
    return 1;
  },
};
