import { addMinutes, DAY } from '#core/time.js';
import { leaseDue } from '../lease.js';
import { jsonb, sql } from '../sql.js';
import { composeMail } from './layout.js';

const BATCH = 20;

/** Stores a mail (see `composeMail`) to be sent after the commit, and retried until it expires. */
export async function queueMail(ctx, mail, { expiresInMinutes = 3 * DAY } = {}) {
  const now = ctx.clock.now();
  await ctx.db.run(sql`
    insert into outbox (recipient, message, due_at, expires_at)
    values (${mail.to}, ${jsonb(composeMail(mail))}, ${now}, ${addMinutes(now, expiresInMinutes)})`);
  ctx.afterCommit(() => ctx.dueWork.wake(outboxJob.name));
}

export const outboxJob = {
  name: 'outbox',
  due: sql`select min(due_at) from outbox`,
  async run(ctx) {
    const mails = await leaseDue(ctx, 'outbox', BATCH);
    await Promise.all(
      mails.map(async ({ id, message, expiresAt }) => {
        try {
          if (expiresAt > ctx.clock.now()) await ctx.mailer.send(message);
        } catch (error) {
          return ctx.log.warn({ code: error.code }, 'A mail was not sent and will be retried');
        }
        await ctx.db.run(sql`delete from outbox where id = ${id}`);
      }),
    );
    return mails.length;
  },
};
