import { addMinutes, DAY } from '#core/time.js';
import { leasedJob } from '../lease.js';
import { jsonb, sql } from '../sql.js';
import { composeMail } from './layout.js';
import { MAILS_AT_ONCE, trySending } from './send.js';

/** Stores a mail (see `composeMail`) to be sent after the commit, and retried until it expires. */
export async function queueMail(ctx, mail, { expiresInMinutes = 3 * DAY } = {}) {
  const now = ctx.clock.now();
  await ctx.db.run(sql`
    insert into outbox (recipient, message, due_at, expires_at)
    values (${mail.to}, ${jsonb(composeMail(mail))}, ${now}, ${addMinutes(now, expiresInMinutes)})`);
  ctx.afterCommit(() => ctx.dueWork.wake(outboxJob.name));
}

export const outboxJob = leasedJob({
  name: 'outbox',
  table: 'outbox',
  parallel: MAILS_AT_ONCE.outbox,
  async work(ctx, { id, message, expiresAt }) {
    if (expiresAt > ctx.clock.now() && (await trySending(ctx, message)) === 'retry') return;
    await ctx.db.run(sql`delete from outbox where id = ${id}`);
  },
});
