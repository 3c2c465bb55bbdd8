import { addMinutes, HOUR } from '#core/time.js';
import { queueMail } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { LISTENS } from './announcements.js';
import { linkedSection } from './mail.js';
import { isWanted } from './prefs.js';
import { NEWS_LIST, unsubscribeUrls } from './unsubscribe.js';

const BATCH = 200;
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

/** Takes all the waiting news of those who may be mailed, and returns what is worth telling. */
const takeNews = ({ db }, userIds, now) =>
  db.all(sql`
    with taken as (
      update notifications n set digest_at = null
      from notification_prefs p
      where p.user_id = any (${userIds}::uuid[])
        and coalesce(p.digest_sent_at <= ${addMinutes(now, -MIN_GAP)}, true)
        and n.user_id = p.user_id and n.read_at is null and n.digest_at is not null
      returning n.*, p.digest)
    select n.user_id, u.email,
      json_agg(json_build_object('title', n.title, 'body', n.body, 'link', n.link) order by n.seq) as news
    from taken n
    join users u on u.id = n.user_id and u.email is not null
    join memberships m on m.group_id = n.group_id and m.user_id = n.user_id
    where n.digest and ${LISTENS} and ${isWanted(sql`n.user_id`, sql`n.kind`)} and ${stillNews(now)}
    group by n.user_id, u.email`);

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

export const digestJob = {
  name: 'digests',
  due: sql`select min(digest_at) from notifications where digest_at is not null`,
  run: (ctx) =>
    ctx.transaction(async (tx) => {
      const now = tx.clock.now();
      const userIds = await lockDuePeople(tx, now);
      if (userIds.length === 0) return 0;
      await postponeForRecentlyMailed(tx, userIds, now);
      const digests = await takeNews(tx, userIds, now);
      const urlFor = await unsubscribeUrls(tx, NEWS_LIST);
      await Promise.all(
        digests.map(({ userId, email, news }) =>
          queueMail(
            tx,
            { to: email, ...toDigest(tx, news), unsubscribeUrl: urlFor(userId) },
            { expiresInMinutes: MIN_GAP },
          ),
        ),
      );
      await tx.db.run(sql`
        update notification_prefs set digest_sent_at = ${now}
        where user_id = any (${digests.map(({ userId }) => userId)}::uuid[])`);
      return userIds.length;
    }),
};
