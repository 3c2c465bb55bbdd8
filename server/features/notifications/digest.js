import { isMember } from '#core/access.js';
import { addMinutes, HOUR } from '#core/time.js';
import { composeMail } from '#platform/mail/layout.js';
import { trySending } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { NEWS_LIST, unsubscribeUrls } from '../notices/mailingLists.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { linkedSection } from './mail.js';
import { isWorthMailing, present } from './present.js';
import { WITH_SUBJECTS } from './subjects.js';

const BATCH = 20;
const RETRY_MINUTES = 10;
const MIN_GAP = 12 * HOUR;
const MAX_SECTIONS = 20;

/** People with news that is due. Their settings stay locked, so two processes send one digest. */
async function lockDuePeople({ db }, now) {
  const people = await db.all(sql`
    insert into notification_prefs (user_id)
    select distinct user_id from (
      select user_id from notifications where digest_at <= ${now} order by digest_at limit ${BATCH}) due
    order by user_id
    on conflict (user_id) do update set digest = notification_prefs.digest
    returning user_id`);
  return people.map(({ userId }) => userId);
}

const postponeForRecentlyMailed = ({ db }, userIds, now) =>
  db.run(sql`
    update notifications n set digest_at = p.digest_sent_at + ${MIN_GAP}::int * interval '1 minute'
    from notification_prefs p
    where p.user_id = any (${userIds}::uuid[]) and p.digest_sent_at > ${addMinutes(now, -MIN_GAP)}
      and n.user_id = p.user_id and n.read_at is null and n.digest_at is not null`);

/**
 * Puts off all the waiting news of those who are still due until `retryAt`, as a lease, and
 * resolves to `{ userId, email, news }` for each of them, with the news that is worth telling.
 */
async function leaseNews({ db }, userIds, now, retryAt) {
  const rows = await db.all(sql`
    with leased as (
      update notifications set digest_at = ${retryAt}
      where read_at is null and digest_at is not null and user_id = any (array(
        select user_id from notifications
        where user_id = any (${userIds}::uuid[]) and read_at is null and digest_at <= ${now}))
      returning *)
    select ${WITH_SUBJECTS}, u.email, p.digest and u.email is not null and ${IS_WELCOME} as is_wanted
    from leased n join users u on u.id = n.user_id join notification_prefs p on p.user_id = n.user_id
    order by n.seq`);
  const people = new Map();
  for (const row of rows) {
    const { userId, email, isWanted } = row;
    if (!people.has(userId)) people.set(userId, { userId, email, news: [] });
    const notice = present(row, now);
    if (isWanted && isMember(notice.subjects.standing) && isWorthMailing(notice)) {
      people.get(userId).news.push(notice.notification);
    }
  }
  return [...people.values()];
}

const finish = (ctx, { userId, news }, retryAt) =>
  ctx.transaction(async ({ db, clock }) => {
    if (news.length > 0) {
      await db.run(sql`
        update notification_prefs set digest_sent_at = ${clock.now()} where user_id = ${userId}`);
    }
    await db.run(sql`
      update notifications set digest_at = null
      where user_id = ${userId} and read_at is null and digest_at = ${retryAt}`);
  });

function toDigest(ctx, news) {
  const sections = news
    .slice(0, MAX_SECTIONS)
    .map((item) => linkedSection(ctx, item, `${item.title}\n${item.body}`));
  if (news.length > MAX_SECTIONS) {
    const rest = `And ${news.length - MAX_SECTIONS} more in your inbox.`;
    sections.push(linkedSection(ctx, { link: '/inbox' }, rest));
  }
  const subject = news.length === 1 ? news[0].title : `${news.length} updates from your groups`;
  return { subject, sections };
}

/** Apart from the outbox, so that a large group's digests never delay a sign-in code. */
export const digestJob = {
  name: 'digests',
  due: sql`select min(digest_at) from notifications where digest_at is not null`,
  async run(ctx) {
    const now = ctx.clock.now();
    const retryAt = addMinutes(now, RETRY_MINUTES);
    const { count, people } = await ctx.transaction(async (tx) => {
      const userIds = await lockDuePeople(tx, now);
      await postponeForRecentlyMailed(tx, userIds, now);
      return { count: userIds.length, people: await leaseNews(tx, userIds, now, retryAt) };
    });
    const urlFor = await unsubscribeUrls(ctx, NEWS_LIST);
    const send = ({ userId, email, news }) =>
      trySending(
        ctx,
        composeMail({ to: email, ...toDigest(ctx, news), unsubscribeUrl: urlFor(userId) }),
      );
    await Promise.all(
      people.map(async (person) => {
        if (person.news.length === 0 || (await send(person)) !== 'retry')
          await finish(ctx, person, retryAt);
      }),
    );
    return count;
  },
};
