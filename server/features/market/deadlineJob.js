import { sql } from '#platform/sql.js';

export const deadlineJob = {
  name: 'listing deadlines',
  rows: sql`select id, registration_deadline as due_at from listings where status = 'open'`,
  batch: 500,
  async run(ctx, ids) {
    const closed = await ctx.db.all(sql`
      update listings set status = 'closed' where id = any (array(
        select id from listings
        where id = any (${ids}::uuid[]) and status = 'open' and registration_deadline <= ${ctx.clock.now()}
        for no key update skip locked))
      returning group_id`);
    ctx.publish(
      'groupItems',
      closed.map(({ groupId }) => groupId),
    );
    return closed.length;
  },
};
