import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../../accounts/shownName.js';
import { authorize } from '../../groups/access.js';
import { isOpenFor } from '../../groups/audience.js';
import { viewChanged } from '../../groups/liveViews.js';
import { retract } from '../../notices/retract.js';
import { dropPictures } from '../../uploads/uses.js';
import { pageByTime } from '../timePages.js';
import { getReport, reportReply } from './reports.js';

/** For organizers, who are not told who made the report. */
export const openReportReply = reportReply.extend({
  personId: z.string(),
  personName: z.string(),
  personRole: z.string(),
  personStatus: z.string().nullable().describe('In the group; null for a deleted account'),
  body: z.string().nullable().describe('As it was when it was reported'),
  imageUrl: z.string().nullable(),
  targetDeleted: z.boolean(),
});

const selectReports = sql`
  select r.*, ${shownName('u')} as person_name, coalesce(m.role, 'member') as person_role,
    case when u.deleted_at is null then coalesce(m.status, 'none') end as person_status,
    r.target_type <> 'person' and not exists (
      select from messages where id = r.target_id and deleted_at is null
      union all select from posts where id = r.target_id
      union all select from comments where id = r.target_id) as target_deleted
  from reports r join users u on u.id = r.person_id
    left join memberships m on m.group_id = r.group_id and m.user_id = r.person_id`;

export async function listReports(ctx, groupId, userId, page) {
  await authorize(ctx, 'organizer', groupId, userId);
  const open = sql`${selectReports} where r.group_id = ${groupId} and ${isOpenFor(userId)}`;
  return pageByTime(ctx, 'r', page, open);
}

/** Closes the reports of these things that the organizer is shown, and erases their copies. */
export async function closeReports(tx, groupId, targetIds, organizerId) {
  const closed = await tx.db.all(sql`
    update reports r set closed_at = ${tx.clock.now()}, body = null, image_url = null
    from reports kept
    where kept.id = r.id and r.target_id = any (${targetIds}::uuid[]) and r.group_id = ${groupId}
      and ${isOpenFor(organizerId)}
    returning r.id, kept.image_url`);
  if (closed.length === 0) return;
  await dropPictures(
    tx,
    closed.map(({ imageUrl }) => imageUrl),
  );
  await retract(
    tx,
    closed.map(({ id }) => id),
  );
}

/** Closes the report, and the group's other reports of the same thing. */
export const dismissReport = (ctx, id, userId) =>
  ctx.transaction(async (tx) => {
    const { groupId, targetId } = await getReport(tx, id);
    if (!groupId) throw notFound('report');
    await authorize(tx, 'organizer', groupId, userId);
    await closeReports(tx, groupId, [targetId], userId);
    viewChanged(tx, 'reports', groupId);
  });
