import { reminderTime } from '#core/reminders.js';
import { asRows, sql } from '#platform/sql.js';
import { aboutEvent } from '../notices/about.js';
import { notifySelected } from '../notices/notify.js';
import { watchMinimum } from './minimum.js';
import { promptIfReached } from './prompts.js';
import { nextMilestone } from './schedule.js';

const remind = (tx, event) =>
  notifySelected(
    tx,
    { ...aboutEvent(event), kind: 'reminder' },
    sql`select user_id from rsvps where event_id = ${event.id} and status = 'going' and user_id is not null`,
  );

/** Does what has come due for the event, and returns its next state. */
async function pass(tx, event, now) {
  const { id, handledUntil } = event;
  if (event.endsAt <= now) return { id, status: 'finished', dueAt: null };
  const reached = (time) => time > handledUntil && time <= now && now < event.startsAt;
  await promptIfReached(tx, [{ before: event, after: event }]);
  if (reached(reminderTime(event)) && event.rsvpCount > 0) await remind(tx, event);
  await watchMinimum(tx, event);
  return { id, status: 'scheduled', dueAt: nextMilestone(event, now) };
}

/** Sends prompts and reminders, and marks events as finished. */
export const milestonesJob = {
  name: 'event milestones',
  rows: sql`select id, due_at from events`,
  batch: 200,
  run: (ctx, ids) =>
    ctx.transaction(async (tx) => {
      const now = tx.clock.now();
      const events = await tx.db.all(sql`
        select * from events where id = any (${ids}::uuid[]) and due_at <= ${now}
        order by due_at, starts_at for no key update skip locked`);
      if (events.length === 0) return 0;
      const states = [];
      for (const event of events) states.push(await pass(tx, event, now));
      await tx.db.run(sql`
        update events e
        set status = next.status, due_at = next.due_at, handled_until = ${now}, version = e.version + 1
        from ${asRows('events', states, ['id', 'status', 'dueAt'])} next
        where e.id = any (${events.map(({ id }) => id)}::uuid[]) and e.id = next.id`);
      tx.publish(
        'events',
        events.map(({ id }) => id),
      );
      return events.length;
    }),
};
