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

/** Resolves to 'sent', to 'refused' when there is no such address, or else to 'retry'. */
export async function trySending({ mailer, log }, message) {
  try {
    await mailer.send(message);
    return 'sent';
  } catch ({ code, command, responseCode }) {
    // A refusal of the sender or the login is the operator's to mend; one of the address is final.
    const noSuchAddress = command === 'RCPT TO' && responseCode >= 550 && responseCode <= 553;
    const outcome = noSuchAddress ? 'refused' : 'retry';
    log.warn({ code, responseCode, outcome }, 'A mail was not sent');
    return outcome;
  }
}

export const outboxJob = {
  name: 'outbox',
  due: sql`select min(due_at) from outbox`,
  async run(ctx) {
    const mails = await leaseDue(ctx, 'outbox', BATCH);
    await Promise.all(
      mails.map(async ({ id, message, expiresAt }) => {
        if (expiresAt > ctx.clock.now() && (await trySending(ctx, message)) === 'retry') return;
        await ctx.db.run(sql`delete from outbox where id = ${id}`);
      }),
    );
    return mails.length;
  },
};
