import { isMember } from '#core/access.js';
import { addMinutes, HOUR } from '#core/time.js';
import { composeMail } from '#platform/mail/layout.js';
import { MAILS_AT_ONCE, trySending } from '#platform/mail/send.js';
import { sql } from '#platform/sql.js';
import { NEWS_LIST, unsubscribeUrls } from '../notices/mailingLists.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { isWorthMailing, present } from './present.js';
import { appLink, mailParts } from './sections.js';
import { WITH_SUBJECTS } from './subjects.js';

// Longer than a mail server may take to answer.
const RETRY_MINUTES = 30;
const MIN_GAP = 12 * HOUR;
const MAX_SECTIONS = 20;

/** Puts off all of the person's waiting news until then. */
const postponed = (userId, until) => sql`
  update notifications set digest_at = ${until}
  where user_id = ${userId} and read_at is null and digest_at is not null`;

/**
 * Resolves to the person's waiting news, which is put off until `retryAt` as a lease, or to none if
 * it is too soon for a digest. Their settings stay locked, so that two processes send one.
 */
async function leaseNews({ db, clock }, userId, retryAt) {
  const now = clock.now();
  const { digest, digestSentAt } = await db.one(sql`
    insert into notification_prefs (user_id) values (${userId})
    on conflict (user_id) do update set digest = notification_prefs.digest returning *`);
  const allowedAt = digestSentAt && addMinutes(digestSentAt, MIN_GAP);
  if (allowedAt > now) return db.all(postponed(userId, allowedAt));
  return db.all(sql`
    with leased as (
      ${postponed(userId, retryAt)} and exists (
        select from notifications where user_id = ${userId} and read_at is null and digest_at <= ${now})
      returning *)
    select ${WITH_SUBJECTS}, u.email, ${digest} and u.email is not null and ${IS_WELCOME} as is_wanted
    from leased n join users u on u.id = n.user_id order by n.seq`);
}

const finish = (ctx, userId, retryAt, { wasSent }) =>
  ctx.transaction(async ({ db, clock }) => {
    if (wasSent) {
      await db.run(sql`
        update notification_prefs set digest_sent_at = ${clock.now()} where user_id = ${userId}`);
    }
    await db.run(sql`${postponed(userId, null)} and digest_at = ${retryAt}`);
  });

async function toDigest(ctx, userId, news) {
  const textOf = ({ notification: { title, body } }) => `${title}\n${body}`;
  const parts = await mailParts(ctx, userId, news.slice(0, MAX_SECTIONS), textOf);
  if (news.length > MAX_SECTIONS) {
    const text = `And ${news.length - MAX_SECTIONS} more in your inbox.`;
    parts.sections.push({ text, link: appLink(ctx, '/inbox') });
  }
  const subject =
    news.length === 1 ? news[0].notification.title : `${news.length} updates from your groups`;
  return { subject, ...parts };
}

async function sendDigest(ctx, userId) {
  const retryAt = addMinutes(ctx.clock.now(), RETRY_MINUTES);
  const rows = await ctx.transaction((tx) => leaseNews(tx, userId, retryAt));
  if (rows.length === 0) return;
  const news = rows
    .filter(({ isWanted }) => isWanted)
    .map((row) => present(row, ctx.clock.now()))
    .filter((notice) => isMember(notice.subjects.standing) && isWorthMailing(notice));
  if (news.length > 0) {
    const unsubscribeUrl = (await unsubscribeUrls(ctx, NEWS_LIST))(userId);
    const mail = composeMail({
      to: rows[0].email,
      ...(await toDigest(ctx, userId, news)),
      unsubscribeUrl,
    });
    if ((await trySending(ctx, mail)) === 'retry') return;
  }
  await finish(ctx, userId, retryAt, { wasSent: news.length > 0 });
}

export const digestJob = {
  name: 'digests',
  rows: sql`select user_id as id, digest_at as due_at from notifications`,
  parallel: MAILS_AT_ONCE.digests,
  run: (ctx, [userId]) => sendDigest(ctx, userId).then(() => 1),
};
