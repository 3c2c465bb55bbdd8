import { addMinutes, DAY } from '#core/time.js';
import { leaseDue } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { trySending } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { describeTime } from '#platform/timeZones.js';
import { AS_MEMBER } from '../groups/access.js';
import { isWanted } from '../notices/wanted.js';

const BATCH = 20;
const GIVE_UP_AFTER = 3 * DAY;

// Over the event `e`, the person's RSVP `r` and their membership `m`. A kind that is not listed,
// or that is not about an event, stays true.
const STILL_TRUE = sql`case
  when n.kind in ('promoted', 'reminder') then r.status = 'going' and e.status = 'scheduled'
  when n.kind = 'offer' then r.status = 'pending_payment'
  when n.kind in ('rsvp_added', 'event_changed') then r.status <> 'cancelled' and e.status = 'scheduled'
  when n.kind in ('hold_lapsed', 'waitlist_ended', 'rsvp_removed') then r.status = 'cancelled'
  when n.kind = 'join_request' then exists (
    select from memberships where group_id = n.group_id and status = 'pending')
  when n.kind = 'refund_requested' then exists (
    select from payments where group_id = n.group_id and refund_request = 'open')
  when n.kind = 'join_approved' then coalesce(m.status in ${AS_MEMBER}, false)
  when n.kind = 'join_declined' then m.status not in ${AS_MEMBER}
  when n.kind = 'member_removed' then coalesce(m.status = 'removed', false)
  when n.kind = 'membership_expired' then coalesce(m.status = 'expired', false)
  end is not false`;

const worthMailing = ({ db, clock }, due) =>
  db.all(sql`
    select n.id, n.kind, n.title, n.body, n.link, u.email, e.starts_at, e.time_zone, e.venue_label,
      r.status <> 'cancelled' as is_on_event
    from unnest(${due.map(({ id }) => id)}::uuid[], ${due.map(({ userId }) => userId)}::uuid[])
      due (id, user_id)
    join notifications n on n.user_id = due.user_id and n.id = due.id and n.read_at is null
    join users u on u.id = n.user_id and u.email is not null
    left join events e on e.id = n.event_id
    left join rsvps r on r.event_id = n.event_id and r.person_id = n.user_id
    left join memberships m on m.group_id = n.group_id and m.user_id = n.user_id
    where n.created_at > ${addMinutes(clock.now(), -GIVE_UP_AFTER)}
      and ${isWanted(sql`n.user_id`, sql`n.kind`)} and ${STILL_TRUE}
    order by n.created_at, n.seq`);

/** The section of a mail that opens a notification's item. */
export const linkedSection = ({ config }, { link }, text) => ({
  text,
  link: {
    label: link.startsWith('/event/') ? 'Open the event' : 'Open',
    url: config.publicUrl + link,
  },
});

function toMail(ctx, notification) {
  const { email, title, body, isOnEvent, startsAt, timeZone, venueLabel } = notification;
  // The event as it is now, which a later change may have taken past what the text says.
  const facts = isOnEvent
    ? `\n\nWhen: ${describeTime(startsAt, timeZone)}\nWhere: ${venueLabel}`
    : '';
  return composeMail({
    to: email,
    subject: title,
    sections: [linkedSection(ctx, notification, body + facts)],
  });
}

/** Sends straight from the notification, not through the outbox, so each try checks it afresh. */
export const notificationMailJob = {
  name: 'notification mail',
  due: sql`select min(due_at) from notification_mail`,
  async run(ctx) {
    const due = await leaseDue(ctx, 'notification_mail', BATCH);
    if (due.length === 0) return 0;
    const finished = new Set(due.map(({ id }) => id));
    await Promise.all(
      (await worthMailing(ctx, due)).map(async (notification) => {
        const outcome = await trySending(ctx, toMail(ctx, notification));
        if (outcome === 'retry') finished.delete(notification.id);
      }),
    );
    await ctx.db.run(sql`delete from notification_mail where id = any (${[...finished]}::uuid[])`);
    return due.length;
  },
};
