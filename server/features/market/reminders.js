import { REMINDER_LEAD } from '#core/reminders.js';
import { empty, raw, sql } from '#platform/sql.js';
import { notify } from '../notices/notify.js';
import { BOOKINGS, REGISTRATIONS } from './claims.js';

/** Sets when an item's confirmed claims are reminded: never, if that time has passed. */
export const planReminders = ({ db, clock }, kind, itemId, condition = empty) =>
  db.run(sql`
    update ${raw(kind.claims)} set remind_at = (
      select due_at from ${raw(kind.items)},
        lateral (select starts_at - make_interval(mins => ${REMINDER_LEAD}) as due_at) reminder
      where id = ${itemId} and due_at > ${clock.now()})
    where ${kind.itemId} = ${itemId} and status = 'confirmed' ${condition}`);

const toReminder = ({ id, userId, groupId, link }) => ({
  itemId: id,
  userId,
  groupId,
  kind: 'reminder',
  link,
});

export const reminderJobs = [REGISTRATIONS, BOOKINGS].map((kind) => ({
  name: `reminders of ${kind.claims}`,
  rows: sql`select id, remind_at as due_at from ${raw(kind.claims)}`,
  batch: 500,
  run: (ctx, ids) =>
    ctx.transaction(async (tx) => {
      const now = tx.clock.now();
      const due = await tx.db.all(sql`
        update ${raw(kind.claims)} claim set remind_at = null from ${kind.described} item
        where item.id = claim.${kind.itemId} and claim.id = any (array(
          select id from ${raw(kind.claims)} where id = any (${ids}::uuid[]) and remind_at <= ${now}
          for no key update skip locked))
        returning claim.user_id, claim.group_id, item.*`);
      await notify(tx, due.filter(({ startsAt }) => startsAt > now).map(toReminder));
      return due.length;
    }),
}));
