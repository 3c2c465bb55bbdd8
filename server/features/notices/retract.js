import { hintedIds } from '#platform/bus.js';
import { empty, sql } from '#platform/sql.js';
import { announceEarlierMessage, quoteEarlierMessage } from './chatEntry.js';

/** Takes back the notifications with these `sourceId`s: from everyone, or from one person. */
export async function retract(ctx, sourceIds, userId) {
  const quotesThem = sql`source_id = any (${sourceIds}::uuid[])`;
  // Announcements first, since that waits for a batch that is being stored just now.
  if (userId) {
    await ctx.db.run(sql`
      update announcements set except_ids = except_ids || ${userId}::uuid where ${quotesThem}`);
  } else {
    await announceEarlierMessage(ctx, sourceIds);
    await ctx.db.run(sql`delete from announcements where ${quotesThem}`);
  }
  const isMeant = sql`${quotesThem} ${userId ? sql`and user_id = ${userId}` : empty}`;
  await quoteEarlierMessage(ctx, sourceIds, isMeant);
  const { userIds } = await ctx.db.one(sql`
    with removed as (delete from notifications where ${isMeant} returning user_id)
    select ${hintedIds(sql`user_id`)} as user_ids from removed`);
  ctx.publish('inbox', userIds);
}

/** For deleting an account. */
export const forgetNotifications = ({ db }, userId) =>
  db.run(sql`
    with prefs as (delete from notification_prefs where user_id = ${userId}),
      opt_outs as (delete from group_mail_opt_outs where user_id = ${userId}),
      mailed as (delete from daily_mail where user_id = ${userId})
    delete from notifications where user_id = ${userId}`);
