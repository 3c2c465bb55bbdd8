import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { badInput, notFound } from '#core/refusal.js';
import { REPORT_REASONS, REPORT_TARGETS } from '#core/schemas/community.js';
import { instant } from '#platform/http/schemas.js';
import { queueMail } from '#platform/mail/outbox.js';
import { sql } from '#platform/sql.js';
import { pageByTime } from '../timePages.js';
import { authorName } from '../writing.js';
import { authorize, getStanding } from '../../groups/access.js';

export const reportReply = z.object({
  id: z.string(),
  groupId: z.string().nullable(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  createdAt: instant,
});

/** For organizers, who are not told who made the report. */
export const openReportReply = reportReply.extend({
  personId: z.string(),
  personName: z.string(),
  body: z.string().nullable(),
  imageUrl: z.string().nullable(),
});

const TARGETS = {
  message: (id) => sql`
    select group_id, sender_id as person_id, body from messages
    where id = ${id} and deleted_at is null`,
  post: (id) => sql`select group_id, author_id as person_id, body from posts where id = ${id}`,
  comment: (id) =>
    sql`select group_id, author_id as person_id, body from comments where id = ${id}`,
  person: (id) => sql`select id as person_id from users where id = ${id} and deleted_at is null`,
  group: (id) => sql`select id as group_id from groups where id = ${id}`,
};

/** Anyone may report a group, and only members what is in it. Resolves to their standing, if any. */
export function authorizeReporting(ctx, { targetType, groupId }, reporterId) {
  if (!groupId) return null;
  return targetType === 'group'
    ? getStanding(ctx, groupId, reporterId)
    : authorize(ctx, 'member', groupId, reporterId);
}

/** What is reported, if the reporter can see it: `{ group, personId, body }`, each maybe null. */
async function findTarget(ctx, reporterId, report) {
  const { targetType, targetId } = report;
  const target = await ctx.db.one(TARGETS[targetType](targetId));
  if (!target) throw notFound(targetType);
  const { groupId = report.groupId, personId = null, body = null } = target;
  if (personId === reporterId) throw badInput({ targetId: 'You cannot report yourself.' });
  const group = await authorizeReporting(ctx, { targetType, groupId }, reporterId);
  return { group, personId, body };
}

/** Organizers deal with what their members write, but are not left to judge themselves. */
async function concernsOperator(ctx, { group, personId, body }) {
  return body === null || isOrganizer(await getStanding(ctx, group.groupId, personId));
}

function mailOperator(ctx, { targetType, reason, note }, { group, personId, body }) {
  const { operatorEmail, publicUrl } = ctx.config;
  const sections = [
    { text: `Reason: ${reason}` },
    note && { text: `The reporter’s note:\n${note}` },
    body && { text: `What an organizer wrote:\n${body}` },
    personId && { text: `The reported person’s id: ${personId}` },
    group && {
      text: `Group: ${group.groupName} (id ${group.groupId})`,
      link: { label: 'Open the group', url: `${publicUrl}/group/${group.groupId}` },
    },
  ];
  return queueMail(ctx, {
    to: operatorEmail,
    subject: `A ${targetType} was reported${group ? `: ${group.groupName}` : ''}`,
    sections: sections.filter(Boolean),
  });
}

export const createReport = (ctx, id, reporterId, report) =>
  ctx.transaction(async (tx) => {
    const target = await findTarget(tx, reporterId, report);
    await tx.db.run(sql`
      insert into reports
        (id, reporter_id, group_id, target_type, target_id, person_id, reason, note, created_at)
      values (${id}, ${reporterId}, ${target.group?.groupId ?? null}, ${report.targetType},
        ${report.targetId}, ${target.personId}, ${report.reason}, ${report.note}, ${tx.clock.now()})`);
    if (await concernsOperator(tx, target)) await mailOperator(tx, report, target);
  });

export async function getReport({ db }, id) {
  const report = await db.one(sql`select * from reports where id = ${id}`);
  if (!report) throw notFound('report');
  return report;
}

// A note can give its writer away, so nobody sees reports of themselves or of their whole group.
const shownTo = (userId) => sql`r.closed_at is null and r.person_id <> ${userId}`;

export async function listReports(ctx, groupId, userId, page) {
  await authorize(ctx, 'organizer', groupId, userId);
  return pageByTime(
    ctx,
    'r',
    page,
    sql`
    select r.*, ${authorName} as person_name, coalesce(m.body, p.body, c.body) as body, m.image_url
    from reports r join users u on u.id = r.person_id
      left join messages m on m.id = r.target_id
      left join posts p on p.id = r.target_id
      left join comments c on c.id = r.target_id
    where r.group_id = ${groupId} and ${shownTo(userId)}`,
  );
}

/** Closes the report, and the group's other reports of the same thing. */
export async function dismissReport(ctx, id, userId) {
  const { groupId, targetId } = await getReport(ctx, id);
  if (!groupId) throw notFound('report');
  await authorize(ctx, 'organizer', groupId, userId);
  await ctx.db.run(sql`
    update reports r set closed_at = ${ctx.clock.now()}
    where r.target_id = ${targetId} and r.group_id = ${groupId} and ${shownTo(userId)}`);
}
