import { empty, sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';
import { digestTime, planMail } from '../notices/channels.js';
import { readUpTo } from '../notices/chatEntry.js';
import { kindOf } from '../notices/kinds/index.js';
import { ANNOUNCEMENTS_JOB } from '../notices/notify.js';
import { isWanted } from '../notices/wanted.js';
import { promptRules } from './prompts.js';

const MEMBERS_PER_BATCH = 5000;

const REPLACE_UNREAD_CHAT = sql`
  on conflict (user_id, group_id) where kind = 'chat' and read_at is null do update
  set (seq, title, body, source_id, created_at) =
    (excluded.seq, excluded.title, excluded.body, excluded.source_id, excluded.created_at)
  where notifications.created_at <= excluded.created_at`;

/**
 * SQL that narrows a chat message to those who need its entry: not who has read it already. In a
 * busy chat a later message stands for it, so then only those whom that one leaves out.
 */
async function chatReaders({ db }, { id, groupId, sourceId, facts }) {
  const later = await db.one(sql`
    update announcements
    set facts = jsonb_build_object('fromSeq', least((facts ->> 'fromSeq')::int, ${facts?.fromSeq ?? null}))
    where id = (select max(id) from announcements where group_id = ${groupId} and kind = 'chat')
      and id > ${id}
    returning except_ids`);
  return sql`${later ? sql`and user_id = any (${later.exceptIds}::uuid[])` : empty}
    and ${readUpTo(groupId, sql`m.user_id`)} < (select seq from messages where id = ${sourceId})`;
}

async function tellNextMembers(tx, announcement) {
  const { id, groupId, exceptIds, kind, createdAt } = announcement;
  const prompt = kindOf(announcement).isPrompt ? await promptRules(tx, announcement) : null;
  return tx.db.one(sql`
    with batch as (
      select user_id, status, muted, joined_at, ${prompt?.isMeant ?? sql`true`} as is_meant
      from memberships m
      where group_id = ${groupId} and user_id > ${announcement.lastUserId}
        ${kind === 'chat' ? await chatReaders(tx, announcement) : empty}
      order by user_id limit ${MEMBERS_PER_BATCH}),
    stored as (
      insert into notifications (user_id, kind, title, body, link, group_id, event_id, item_id,
        actor_id, source_id, facts, created_at, digest_at)
      select user_id, kind, title, body, link, group_id, event_id, item_id,
        actor_id, source_id, facts, created_at, ${digestTime(sql`kind`, createdAt)}
      from batch m, (select * from announcements where id = ${id}) news
      where m.status in ${AS_MEMBER} ${kindOf(announcement).mutable ? sql`and not m.muted` : empty}
        and is_meant and joined_at <= ${createdAt} and user_id not in (select unnest(${exceptIds}::uuid[]))
        and ${isWanted(sql`m.user_id`, sql`${kind}::text`)}
      ${kind === 'chat' ? REPLACE_UNREAD_CHAT : empty}
      returning id, user_id, kind, facts),
    ${prompt?.readEarlier ?? empty}
    planned as (${planMail(createdAt)})
    select (select coalesce(json_agg(user_id), '[]') from stored) as user_ids,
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
