import { hintedIds } from '#platform/bus.js';
import { asRows, empty, jsonb, sql } from '#platform/sql.js';
import { digestTime, planMail } from './channels.js';
import { KINDS, kindOf } from './kinds/index.js';
import { IS_ACQUAINTED, IS_WELCOME } from './wanted.js';

// A notice is `{ kind, link, groupId, eventId?, itemId?, actorId?, sourceId?, facts? }`, and one
// for a single person also has `userId` and `paymentId?`. `link` is a path in the app, `sourceId`
// what `retract` takes it back by, and `facts` what its words need that cannot be looked up later.

const SHARED = ['kind', 'link', 'groupId', 'eventId', 'itemId', 'actorId', 'sourceId', 'facts'];
const PERSONAL = [...SHARED, 'userId', 'paymentId'];

export const ANNOUNCEMENTS_JOB = 'announcements';

const deleteReplaced = (kinds) => sql`
  replaced as (
    delete from notifications old using given n
    where old.user_id = n.user_id and old.read_at is null and old.link = n.link
      and old.actor_id is not distinct from n.actor_id
      and ${jsonb(Object.fromEntries(kinds.map((kind) => [kind, KINDS[kind].replaces])))} -> n.kind
        ? old.kind),`;

async function store(ctx, notices, rows) {
  const replacing = new Set(notices.filter((notice) => kindOf(notice).replaces).map((n) => n.kind));
  const aboutGroup = notices.some((notice) => kindOf(notice).about === 'group');
  const now = ctx.clock.now();
  const { userIds } = await ctx.db.one(sql`
    with given as (select n.* from ${rows} where ${IS_WELCOME} ${aboutGroup ? sql`and ${IS_ACQUAINTED}` : empty}),
    ${replacing.size > 0 ? deleteReplaced([...replacing]) : empty}
    stored as (
      insert into notifications (user_id, kind, link, group_id, event_id, item_id, payment_id,
        actor_id, source_id, facts, created_at, digest_at)
      select user_id, kind, link, group_id, event_id, item_id, payment_id,
        actor_id, source_id, facts, ${now}, ${digestTime(sql`kind`, now)}
      from given returning id, user_id, kind, facts),
    planned as (${planMail(now)})
    select ${hintedIds(sql`user_id`)} as user_ids from stored`);
  ctx.publish('inbox', userIds);
}

/**
 * Stores notices in the caller's transaction, but for those that a toggle or a mute silences, and
 * those about a group that their person never touched.
 */
export async function notify(ctx, notices) {
  if (notices.length > 0) {
    await store(ctx, notices, sql`${asRows('notifications', notices, PERSONAL)} n`);
  }
}

/**
 * `notify` for more people than should pass through memory. `people` is a SELECT of `user_id`; any
 * other column of a notification that it has, such as `facts`, replaces the notice's for that row.
 */
export const notifySelected = (ctx, notice, people) =>
  store(
    ctx,
    [notice],
    sql`${asRows('notifications', [notice], PERSONAL)} shared, (${people}) person,
      jsonb_populate_record(shared, to_jsonb(person)) n`,
  );

/**
 * Tells the members of a group, but for those who silenced it and those in `except`, a list of ids
 * or SQL for one. Only the job is stored here, so the size of the group costs the caller nothing.
 */
export async function announce(ctx, { except = [], ...notice }) {
  kindOf(notice);
  const now = ctx.clock.now();
  await ctx.db.run(sql`
    insert into announcements (kind, link, group_id, event_id, item_id, actor_id, source_id, facts,
      except_ids, created_at, due_at)
    select kind, link, group_id, event_id, item_id, actor_id, source_id, facts,
      ${except}::uuid[], ${now}, ${now}
    from ${asRows('announcements', [notice], SHARED)}`);
  ctx.afterCommit(() => ctx.dueWork.wake(ANNOUNCEMENTS_JOB));
}
