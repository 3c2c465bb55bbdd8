import { leasedJob } from '#platform/lease.js';
import { composeMail } from '#platform/mail/layout.js';
import { MAILS_AT_ONCE, trySending } from '#platform/mail/send.js';
import { sql } from '#platform/sql.js';
import { kindOf } from '../notices/kinds/index.js';
import { startOf } from '../notices/kinds/phrases.js';
import { NEWS_LIST, TAKES_GROUP_MAIL, unsubscribeUrls } from '../notices/mailingLists.js';
import { IS_WELCOME } from '../notices/wanted.js';
import { claimDailyMail, isPastAllowance, releaseDailyMail, spendAllowance } from './dailyMail.js';
import { isWorthMailing, present } from './present.js';
import { mailParts } from './sections.js';
import { WITH_SUBJECTS } from './subjects.js';

/** The time and the venue, for someone on the date whom the notice's own words do not give them. */
function textOf({ notification: { body }, subjects: { item, spot } }) {
  if (item?.type !== 'event' || spot.status === 'cancelled') return body;
  const details = Object.entries({ When: startOf(item), Where: item.venueLabel })
    .filter(([, value]) => !body.includes(value))
    .map(([label, value]) => `${label}: ${value}`);
  return [body, details.join('\n')].filter(Boolean).join('\n\n');
}

/** The list that the notification's mail belongs to, and whether its reader left that. */
function listOf(row) {
  const { isPrompt, groupMail } = kindOf(row);
  if (isPrompt) return { list: NEWS_LIST, hasLeft: !row.takesNews };
  return groupMail ? { list: row.groupId, hasLeft: !row.takesGroupMail } : {};
}

async function toMail(ctx, { email, userId }, notice, list) {
  return composeMail({
    to: email,
    subject: notice.notification.title,
    ...(await mailParts(ctx, userId, [notice], textOf)),
    unsubscribeUrl: list && (await unsubscribeUrls(ctx, list))(userId),
  });
}

const findUnread = ({ db }, { id, userId }) =>
  db.one(sql`
    select ${WITH_SUBJECTS}, n.actor_id, u.email,
      (select ${TAKES_GROUP_MAIL} from (select n.user_id, n.group_id) m) as takes_group_mail,
      (select digest from notification_prefs where user_id = n.user_id) is not false as takes_news
    from notifications n join users u on u.id = n.user_id and u.email is not null
    where n.user_id = ${userId} and n.id = ${id} and n.read_at is null and ${IS_WELCOME}
      and not exists (select from blocks where blocker_id = n.user_id and blocked_id = n.actor_id)`);

/** Words the mail at each try, so that it is true when it goes. Resolves to false for a retry. */
async function mailIfUnread(ctx, due) {
  const row = await findUnread(ctx, due);
  const notice = row && present(row, ctx.clock.now());
  if (!notice || !isWorthMailing(notice)) return true;
  const { list, hasLeft } = listOf(row);
  if (hasLeft || (await isPastAllowance(ctx, row))) return true;
  const { onceADay, allowance } = kindOf(row);
  if (onceADay && !(await claimDailyMail(ctx, row))) return true;
  if ((await trySending(ctx, await toMail(ctx, row, notice, list))) === 'retry') {
    if (onceADay) await releaseDailyMail(ctx, row);
    return false;
  }
  if (allowance) await spendAllowance(ctx, row);
  return true;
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
  // Capacity kept for urgent mail. This job takes the newest and the one above the oldest,
  // so one promotion does not wait for the cancellation of a huge event either.
  leasedJob({
    ...JOB,
    name: 'urgent mail',
    where: sql`is_urgent`,
    parallel: MAILS_AT_ONCE.urgent,
    order: sql`due_at desc`,
  }),
];
