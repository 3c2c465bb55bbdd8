import { conflict, tooMany } from '#core/refusal.js';
import { addMinutes, WEEK } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { viewChanged } from '../groups/liveViews.js';
import { lockThenRead } from '../groups/locks.js';
import { notify } from '../notices/notify.js';
import { balanceOf } from './debts.js';

const weekBefore = (now) => addMinutes(now, -WEEK);

/** SQL for when the person was reminded, or null if they may be again. */
export const remindedWithinWeek = (groupId, userId, now) => sql`(
  select reminded_at from dues_reminders
  where group_id = ${groupId} and user_id = ${userId} and reminded_at > ${weekBefore(now)})`;

/** Tells someone what they owe. The week is the group's, whichever organizer reminds. */
export const remind = (ctx, { groupId, personId: userId, actorId }) =>
  ctx.transaction(async (tx) => {
    await lockThenRead(tx, { groups: [groupId], people: [actorId, userId] }, () =>
      authorize(tx, 'organizer', groupId, actorId),
    );
    const now = tx.clock.now();
    const user = await tx.db.one(sql`
      select ${balanceOf(groupId, userId, now)} as owes_cents from users where id = ${userId}`);
    if (!user?.owesCents) throw conflict('nothing_owed', 'They owe nothing.');
    const isFirst = await tx.db.run(sql`
      insert into dues_reminders as last values (${groupId}, ${userId}, ${now})
      on conflict (group_id, user_id) do update set reminded_at = excluded.reminded_at
      where last.reminded_at <= ${weekBefore(now)}`);
    if (!isFirst) throw tooMany('They have been reminded within the last week.');
    await notify(tx, [
      { kind: 'dues_reminder', link: `/owed/${groupId}`, groupId, userId, actorId },
    ]);
    viewChanged(tx, 'dues', groupId);
    return { remindedAt: now };
  });
