import * as z from 'zod';
import { notFound, tooMany } from '#core/refusal.js';
import { MAILS_PER_DAY } from '#core/schemas/community.js';
import { addMinutes, DAY } from '#core/time.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { authorize, authorizeLocked } from '../groups/access.js';
import { deliveriesJob, recipients } from './emailDeliveries.js';
import { pageByTime } from './timePages.js';
import { authorName } from './writing.js';

export const emailReply = z.object({
  id: z.string(),
  groupId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  subject: z.string(),
  body: z.string(),
  status: z.enum(['queued', 'sent', 'failed']),
  recipientCount: z.int(),
  sentCount: z.int(),
  failedCount: z.int(),
  createdAt: instant,
});

const selectEmails = sql`
  select b.*, ${authorName} as sender_name,
    b.recipient_count - b.failed_count - waiting.count as sent_count,
    case when waiting.count > 0 then 'queued'
      when b.failed_count > 0 and b.failed_count = b.recipient_count then 'failed'
      else 'sent' end as status
  from email_blasts b join users u on u.id = b.sender_id,
    lateral (select count(*) from email_deliveries where blast_id = b.id) waiting`;

export async function listEmails(ctx, groupId, userId, page) {
  await authorize(ctx, 'organizer', groupId, userId);
  return pageByTime(ctx, 'b', page, sql`${selectEmails} where b.group_id = ${groupId}`);
}

export async function getEmail({ db }, id) {
  const email = await db.one(sql`${selectEmails} where b.id = ${id}`);
  if (!email) throw notFound('email');
  return email;
}

export const createEmail = (ctx, id, groupId, senderId, { subject, body }) =>
  ctx.transaction(async (tx) => {
    const { db } = tx;
    const now = tx.clock.now();
    await authorizeLocked(tx, 'organizer', groupId, senderId);
    // Organizers who send at the same moment take turns, so that the count is right.
    await db.run(sql`select from groups where id = ${groupId} for no key update`);
    await db.run(sql`
      insert into email_blasts (id, group_id, sender_id, subject, body, created_at)
      values (${id}, ${groupId}, ${senderId}, ${subject}, ${body}, ${now})`);
    const { count } = await db.one(sql`
      select count(*) from email_blasts
      where group_id = ${groupId} and created_at > ${addMinutes(now, -DAY)}`);
    if (count > MAILS_PER_DAY) {
      throw tooMany(
        `A group can send ${MAILS_PER_DAY} emails in 24 hours. Post to the board instead.`,
      );
    }
    await db.run(sql`
      with queued as (
        insert into email_deliveries (blast_id, group_id, user_id, due_at)
        select b.id, b.group_id, m.user_id, b.created_at from ${recipients} and b.id = ${id}
        returning 1)
      update email_blasts set recipient_count = (select count(*) from queued) where id = ${id}`);
    tx.afterCommit(() => tx.dueWork.wake(deliveriesJob.name));
  });
