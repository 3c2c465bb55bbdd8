import { leasedJob } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { MAILS_AT_ONCE, trySending } from '#platform/mail/send.js';
import { sql } from '#platform/sql.js';
import { startOf } from '../notices/kinds/phrases.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { isWorthMailing, present } from './present.js';
import { WITH_SUBJECTS } from './subjects.js';

/** The section of a mail that opens a notification's item. */
export const linkedSection = ({ config }, { link }, text) => ({
  text,
  link: {
    label: link.startsWith('/event/') ? 'Open the event' : 'Open',
    url: config.publicUrl + link,
  },
});

function toMail(ctx, to, { notification, subjects: { item, spot } }) {
  const { title, body } = notification;
  const isOnEvent = item?.type === 'event' && spot.status !== 'cancelled';
  const details = isOnEvent ? `\n\nWhen: ${startOf(item)}\nWhere: ${item.venueLabel}` : '';
  return composeMail({
    to,
    subject: title,
    sections: [linkedSection(ctx, notification, body + details)],
  });
}

/** Words the mail at each try, not once for the outbox, so that it is true when it goes. */
async function mailIfUnread(ctx, { id, userId }) {
  const row = await ctx.db.one(sql`
    select ${WITH_SUBJECTS}, u.email
    from notifications n join users u on u.id = n.user_id and u.email is not null
    where n.user_id = ${userId} and n.id = ${id} and n.read_at is null and ${IS_WELCOME}`);
  const notice = row && present(row, ctx.clock.now());
  if (notice && isWorthMailing(notice)) {
    if ((await trySending(ctx, toMail(ctx, row.email, notice))) === 'retry') return;
  }
  await ctx.db.run(sql`delete from notification_mail where id = ${id}`);
}

const JOB = { table: 'notification_mail', work: mailIfUnread };

export const notificationMailJobs = [
  leasedJob({
    ...JOB,
    name: 'notification mail',
    parallel: MAILS_AT_ONCE.notifications,
    order: sql`is_urgent desc, due_at`,
  }),
  // Places that other mail cannot fill. It takes the newest, since the job above takes the oldest:
  // so one promotion does not wait for the cancellation of a huge event either.
  leasedJob({
    ...JOB,
    name: 'urgent mail',
    where: sql`is_urgent`,
    parallel: MAILS_AT_ONCE.urgent,
    order: sql`due_at desc`,
  }),
];
