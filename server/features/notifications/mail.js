import { addMinutes, DAY } from '#core/time.js';
import { leaseDue } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { trySending } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { startOf } from '../notices/kinds/phrases.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { isWorthMailing, present } from './present.js';
import { WITH_SUBJECTS } from './subjects.js';

const BATCH = 20;
const GIVE_UP_AFTER = 3 * DAY;

async function worthMailing({ db, clock }, due) {
  const now = clock.now();
  const rows = await db.all(sql`
    select ${WITH_SUBJECTS}, u.email
    from unnest(${due.map(({ id }) => id)}::uuid[], ${due.map(({ userId }) => userId)}::uuid[])
      due (id, user_id)
    join notifications n on n.user_id = due.user_id and n.id = due.id and n.read_at is null
    join users u on u.id = n.user_id and u.email is not null
    where n.created_at > ${addMinutes(now, -GIVE_UP_AFTER)} and ${IS_WELCOME}
    order by n.created_at, n.seq`);
  return rows.map((row) => ({ ...present(row, now), email: row.email })).filter(isWorthMailing);
}

/** The section of a mail that opens a notification's item. */
export const linkedSection = ({ config }, { link }, text) => ({
  text,
  link: {
    label: link.startsWith('/event/') ? 'Open the event' : 'Open',
    url: config.publicUrl + link,
  },
});

function toMail(ctx, { email, notification, subjects: { item, spot } }) {
  const { title, body } = notification;
  const isOnEvent = item?.type === 'event' && spot.status !== 'cancelled';
  const facts = isOnEvent ? `\n\nWhen: ${startOf(item)}\nWhere: ${item.venueLabel}` : '';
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
      (await worthMailing(ctx, due)).map(async (notice) => {
        const outcome = await trySending(ctx, toMail(ctx, notice));
        if (outcome === 'retry') finished.delete(notice.notification.id);
      }),
    );
    await ctx.db.run(sql`delete from notification_mail where id = any (${[...finished]}::uuid[])`);
    return due.length;
  },
};
