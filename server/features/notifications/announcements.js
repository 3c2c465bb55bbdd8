import { NEWS_KINDS } from '#core/notificationKinds.js';
import { addMinutes } from '#core/time.js';
import { empty, sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';
import { ANNOUNCEMENTS_JOB } from '../notices/notify.js';
import { isWanted } from '../notices/wanted.js';

const MEMBERS_PER_BATCH = 5000;
const DIGEST_AFTER_MINUTES = 15;

const REPLACE_UNREAD_CHAT = sql`
  on conflict (user_id, group_id) where kind = 'chat' and read_at is null do update
  set (seq, title, body, source_id, created_at) =
    (excluded.seq, excluded.title, excluded.body, excluded.source_id, excluded.created_at)
  where notifications.created_at <= excluded.created_at`;

/** SQL over `memberships m`: whether the group's news, chat and board reach this person. */
export const LISTENS = sql`m.status in ${AS_MEMBER} and not m.muted`;

/**
 * A chat entry shows only the last message, so in a busy chat an earlier one is needed only by
 * those whom the last leaves out. Resolves to the SQL that narrows it to them.
 */
async function unlessOvertaken({ db }, { id, kind, groupId }) {
  const later =
    kind === 'chat' &&
    (await db.one(sql`
      select except_ids from announcements where group_id = ${groupId} and kind = 'chat' and id > ${id}
      order by id desc limit 1`));
  return later ? sql`and user_id = any (${later.exceptIds}::uuid[])` : empty;
}

async function tellNextMembers(tx, announcement) {
  const { groupId, exceptIds, kind, title, body, link, eventId, sourceId, createdAt } =
    announcement;
  const digestAt = NEWS_KINDS.includes(kind) ? addMinutes(createdAt, DIGEST_AFTER_MINUTES) : null;
  return tx.db.one(sql`
    with batch as (
      select user_id, status, muted, joined_at from memberships
      where group_id = ${groupId} and user_id > ${announcement.lastUserId}
        ${await unlessOvertaken(tx, announcement)}
      order by user_id limit ${MEMBERS_PER_BATCH}),
    told as (
      insert into notifications
        (user_id, kind, title, body, link, group_id, event_id, source_id, created_at, digest_at)
      select user_id, ${kind}, ${title}, ${body}, ${link}, ${groupId}, ${eventId}, ${sourceId},
        ${createdAt}, ${digestAt}
      from batch m
      where ${LISTENS} and joined_at <= ${createdAt} and user_id <> all (${exceptIds}::uuid[])
        and ${isWanted(sql`m.user_id`, sql`${kind}::text`)}
      ${kind === 'chat' ? REPLACE_UNREAD_CHAT : empty}
      returning user_id)
    select (select coalesce(json_agg(user_id), '[]') from told) as user_ids,
      (select user_id from batch order by user_id offset ${MEMBERS_PER_BATCH - 1}) as more_after`);
}

/** A batch commits with the job's progress, so a crash neither loses nor doubles a notification. */
export const announcementsJob = {
  name: ANNOUNCEMENTS_JOB,
  rows: sql`select id, due_at from announcements`,
  order: sql`due_at, id`,
  run: (ctx, [id]) =>
    ctx.transaction(async (tx) => {
      const announcement = await tx.db.one(sql`
        select * from announcements where id = ${id} for no key update skip locked`);
      if (!announcement) return 0;
      const { userIds, moreAfter } = await tellNextMembers(tx, announcement);
      // An unfinished one goes to the back, so that a huge group does not hold up the others.
      await tx.db.run(
        moreAfter
          ? sql`update announcements set last_user_id = ${moreAfter}, due_at = ${tx.clock.now()}
              where id = ${announcement.id}`
          : sql`delete from announcements where id = ${announcement.id}`,
      );
      tx.publish('inbox', userIds);
      return 1;
    }),
};
