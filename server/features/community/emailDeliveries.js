import { leasedJob } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { MAILS_AT_ONCE, trySending } from '#platform/mail/send.js';
import { sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';
import { notBlocked } from './moderation/blocks.js';
import { TAKES_GROUP_MAIL, unsubscribeUrls } from '../notices/mailingLists.js';

// With the lease's growing waits, the last try comes about four hours after the first.
const MAX_ATTEMPTS = 10;

/** Each email `b` with the members `m` whom it may reach. It ends in a WHERE clause. */
export const recipients = sql`
  email_blasts b join memberships m on m.group_id = b.group_id
  where m.status in ${AS_MEMBER} and ${TAKES_GROUP_MAIL}
    and ${notBlocked(sql`m.user_id`, sql`b.sender_id`)}`;

async function send(ctx, { to, subject, body, groupId, groupName, userId }) {
  const link = { label: 'Open the group', url: `${ctx.config.publicUrl}/group/${groupId}` };
  const unsubscribeUrl = (await unsubscribeUrls(ctx, groupId))(userId);
  const sections = [{ text: body }, { text: `Sent by the organizers of ${groupName}.`, link }];
  return trySending(ctx, composeMail({ to, subject, sections, unsubscribeUrl }));
}

const finish = ({ db }, id, { failed = 0, dropped = 0 }) =>
  db.run(sql`
    with done as (delete from email_deliveries where id = ${id} returning blast_id)
    update email_blasts
    set failed_count = failed_count + ${failed}, recipient_count = recipient_count - ${dropped}
    where id = (select blast_id from done) and ${failed + dropped > 0}`);

async function deliver(ctx, { id, blastId, userId, attempts }) {
  const mail = await ctx.db.one(sql`
    select b.subject, b.body, b.group_id, m.user_id,
      (select email from users where id = m.user_id) as to,
      (select name from groups where id = b.group_id) as group_name
    from ${recipients} and b.id = ${blastId} and m.user_id = ${userId}`);
  // They have left or unsubscribed since it was queued.
  if (!mail?.to) return finish(ctx, id, { dropped: 1 });
  const outcome = await send(ctx, mail);
  if (outcome === 'retry' && attempts < MAX_ATTEMPTS) return;
  await finish(ctx, id, { failed: outcome === 'sent' ? 0 : 1 });
}

/** A queue apart from the outbox, so that a big group's mail never delays a sign-in code. */
export const deliveriesJob = leasedJob({
  name: 'member mail',
  table: 'email_deliveries',
  parallel: MAILS_AT_ONCE.members,
  work: deliver,
});
