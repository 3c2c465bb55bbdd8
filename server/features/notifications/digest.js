import { addMinutes, HOUR } from '#core/time.js';
import { composeMail } from '#platform/mail/layout.js';
import { trySending } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { LISTENS } from './announcements.js';
import { linkedSection } from './mail.js';
import { NEWS_LIST, unsubscribeUrls } from '../notices/mailingLists.js';

const BATCH = 20;
const RETRY_MINUTES = 10;
const MIN_GAP = 12 * HOUR;
const MAX_SECTIONS = 20;

const stillNews = (now) => sql`case n.kind
  when 'new_listing' then exists (
    select from listings l where l.id = substring(n.link from '^/listing/(.{36})')::uuid
      and l.status = 'open' and l.registration_deadline > ${now})
  when 'date_skipped' then not exists (
    select from events e where e.id = n.event_id and e.starts_at <= ${now})
  else exists (
    select from events e where e.id = n.event_id and e.status = 'scheduled' and e.starts_at > ${now})
  end`;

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
 * returns a row for each of them, whose `news` is what is worth telling, or null.
 */
const leaseNews = ({ db }, userIds, now, retryAt) =>
  db.all(sql`
    with leased as (
      update notifications set digest_at = ${retryAt}
      where read_at is null and digest_at is not null and user_id = any (array(
        select user_id from notifications
        where user_id = any (${userIds}::uuid[]) and read_at is null and digest_at <= ${now}))
      returning *)
    select n.user_id, u.email,
      json_agg(json_build_object('title', n.title, 'body', n.body, 'link', n.link) order by n.seq)
        filter (where p.digest and p.new_events and u.email is not null and ${LISTENS}
          and ${stillNews(now)}) as news
    from leased n join users u on u.id = n.user_id join notification_prefs p on p.user_id = n.user_id
    left join memberships m on m.group_id = n.group_id and m.user_id = n.user_id
    group by n.user_id, u.email`);

const finish = (ctx, { userId, news }, retryAt) =>
  ctx.transaction(async ({ db, clock }) => {
    if (news) {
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
        if (!person.news || (await send(person)) !== 'retry') await finish(ctx, person, retryAt);
      }),
    );
    return count;
  },
};
