import { sql } from '#platform/sql.js';
import { OPEN } from '../ledger/ledger.js';
import { SELLERS } from './sellers.js';

const BATCH = 100;

// An event's holds lapse through its queue.
const LAPSING = sql`from payments where ${OPEN} and item_type <> 'event'`;

export const lapseJob = {
  name: 'holds',
  due: sql`select min(hold_expires_at) ${LAPSING}`,
  async run(ctx) {
    const due = await ctx.db.all(sql`
      select distinct on (item_id) * from (
        select item_type, item_id, user_id ${LAPSING} and hold_expires_at <= ${ctx.clock.now()}
        order by hold_expires_at limit ${BATCH}) due`);
    // Taking an item's lock lapses what is due on it.
    for (const held of due) await ctx.transaction((tx) => SELLERS[held.itemType].lock(tx, held));
    return due.length;
  },
};
