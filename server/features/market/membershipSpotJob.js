import { sql } from '#platform/sql.js';
import { endClaims, REGISTRATIONS } from './claims.js';
import { lockItem } from './manage.js';

/** Frees a membership listing's spot when the time that it bought is over. */
export const membershipSpotJob = {
  name: 'spots of ended memberships',
  rows: sql`select id, period_ends_at as due_at from payments where takes_listing_spot`,
  run: (ctx, [id]) =>
    ctx.transaction(async (tx) => {
      const { itemId, userId } = await tx.db.one(sql`select * from payments where id = ${id}`);
      await lockItem(tx, 'listings', itemId, userId);
      await tx.db.run(sql`update payments set takes_listing_spot = false where id = ${id}`);
      await endClaims(tx, REGISTRATIONS, itemId, sql`and payment_id = ${id}`, { refunded: false });
      return 1;
    }),
};
