import { leasedJob } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { MAILS_AT_ONCE, trySending } from '#platform/mail/send.js';
import { sql } from '#platform/sql.js';
import { kindOf } from '../notices/kinds/index.js';
import { startOf } from '../notices/kinds/phrases.js';
import { TAKES_GROUP_MAIL, unsubscribeUrls } from '../notices/mailingLists.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { claimDailyMail, isPastAllowance, releaseDailyMail } from './dailyMail.js';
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

function toMail(ctx, to, { notification, subjects: { item, spot } }, unsubscribeUrl) {
  const { title, body } = notification;
  const isOnEvent = item?.type === 'event' && spot.status !== 'cancelled';
  const details = isOnEvent ? `\n\nWhen: ${startOf(item)}\nWhere: ${item.venueLabel}` : '';
  return composeMail({
    to,
    subject: title,
    sections: [linkedSection(ctx, notification, body + details)],
    unsubscribeUrl,
  });
}

const findUnread = ({ db }, { id, userId }) =>
  db.one(sql`
    select ${WITH_SUBJECTS}, n.actor_id, u.email,
      (select ${TAKES_GROUP_MAIL} from (select n.user_id, n.group_id) m) as takes_group_mail
    from notifications n join users u on u.id = n.user_id and u.email is not null
    where n.user_id = ${userId} and n.id = ${id} and n.read_at is null and ${IS_WELCOME}
      and not exists (select from blocks where blocker_id = n.user_id and blocked_id = n.actor_id)`);

/** Words the mail at each try, so that it is true when it goes. Resolves to false for a retry. */
async function mailIfUnread(ctx, due) {
  const row = await findUnread(ctx, due);
  const notice = row && present(row, ctx.clock.now());
  if (!notice || !isWorthMailing(notice) || (await isPastAllowance(ctx, row))) return true;
  const { onceADay, groupMail } = kindOf(row);
  if (groupMail && !row.takesGroupMail) return true;
  const unsubscribeUrl = groupMail && (await unsubscribeUrls(ctx, row.groupId))(row.userId);
  if (onceADay && !(await claimDailyMail(ctx, row))) return true;
  if ((await trySending(ctx, toMail(ctx, row.email, notice, unsubscribeUrl))) !== 'retry')
    return true;
  if (onceADay) await releaseDailyMail(ctx, row);
  return false;
}

const JOB = {
  table: 'notification_mail',
  async work(ctx, due) {
    if (await mailIfUnread(ctx, due)) {
      await ctx.db.run(sql`delete from notification_mail where id = ${due.id}`);
    }
  },
};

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
