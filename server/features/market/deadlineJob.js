import { sql } from '#platform/sql.js';

const BATCH = 500;

export const deadlineJob = {
  name: 'listing deadlines',
  due: sql`select min(registration_deadline) from listings where status = 'open'`,
  async run(ctx) {
    const closed = await ctx.db.all(sql`
      update listings set status = 'closed' where id = any (array(
        select id from listings where status = 'open' and registration_deadline <= ${ctx.clock.now()}
        order by registration_deadline limit ${BATCH} for no key update skip locked))
      returning group_id`);
    ctx.publish(
      'groupItems',
      closed.map(({ groupId }) => groupId),
    );
    return closed.length;
  },
};
