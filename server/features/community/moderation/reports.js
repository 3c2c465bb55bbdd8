import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { badInput, notFound } from '#core/refusal.js';
import { REPORT_REASONS, REPORT_TARGETS } from '#core/schemas/community.js';
import { instant } from '#platform/http/schemas.js';
import { queueMail } from '#platform/mail/outbox.js';
import { insert, sql } from '#platform/sql.js';
import { authorize, getStanding } from '../../groups/access.js';
import { viewChanged } from '../../groups/liveViews.js';
import { tellOrganizers } from '../../groups/organizers.js';
import { copyPicture } from '../../uploads/uses.js';

export const reportReply = z.object({
  id: z.string(),
  groupId: z.string().nullable(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  createdAt: instant,
});

const STORED = [...Object.keys(reportReply.shape), 'reporterId', 'personId', 'body', 'imageUrl'];

const TARGETS = {
  message: (id) => sql`
    select group_id, sender_id as person_id, body, image_url from messages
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

/** What is reported, if the reporter can see it: `{ group, personId, body, imageUrl }`, each maybe null. */
async function findTarget(ctx, reporterId, report) {
  const { targetType, targetId } = report;
  const target = await ctx.db.one(TARGETS[targetType](targetId));
  if (!target) throw notFound(targetType);
  const { groupId = report.groupId, personId = null, body = null, imageUrl } = target;
  if (personId === reporterId) throw badInput({ targetId: 'You cannot report yourself.' });
  const group = await authorizeReporting(ctx, { targetType, groupId }, reporterId);
  return { group, personId, body, imageUrl };
}

/** Organizers deal with what their members write, but are not left to judge themselves. */
async function concernsOperator(ctx, { group, personId, body }) {
  return body === null || isOrganizer(await getStanding(ctx, group.groupId, personId));
}

function mailOperator(ctx, { targetType, reason, note }, { group, personId, body, imageUrl }) {
  const { operatorEmail, publicUrl } = ctx.config;
  const sections = [
    { text: `Reason: ${reason}` },
    note && { text: `The reporter’s note:\n${note}` },
    body && { text: `What an organizer wrote:\n${body}` },
    imageUrl && {
      text: 'It had a picture.',
      link: { label: 'See the picture', url: publicUrl + imageUrl },
    },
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

const noticeOf = ({ id, groupId, targetType }) => ({
  kind: 'report',
  link: `/group/${groupId}/reports`,
  groupId,
  sourceId: id,
  facts: { targetType },
});

/** Stores the report with a copy of what was written. Further reports of it share the picture. */
export const createReport = (ctx, id, reporterId, fields) =>
  ctx.transaction(async (tx) => {
    const found = await findTarget(tx, reporterId, fields);
    const groupId = found.group?.groupId ?? null;
    const earlier = await tx.db.one(sql`
      select image_url from reports
      where target_id = ${fields.targetId} and group_id = ${groupId} and closed_at is null limit 1`);
    const imageUrl =
      found.imageUrl && (earlier?.imageUrl ?? (await copyPicture(tx, found.imageUrl)));
    const target = { ...found, imageUrl };
    const report = { ...fields, ...target, id, reporterId, groupId, createdAt: tx.clock.now() };
    await tx.db.run(insert('reports', STORED, report));
    if (await concernsOperator(tx, target)) await mailOperator(tx, report, target);
    if (!groupId || !target.personId) return;
    if (!earlier) await tellOrganizers(tx, noticeOf(report), [target.personId, reporterId]);
    viewChanged(tx, 'reports', groupId);
  });

export async function getReport({ db }, id) {
  const report = await db.one(sql`select * from reports where id = ${id}`);
  if (!report) throw notFound('report');
  return report;
}
