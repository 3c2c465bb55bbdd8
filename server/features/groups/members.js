import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { notFound } from '#core/refusal.js';
import { foldText } from '#core/text.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { containing, empty, sql } from '#platform/sql.js';
import { authorize, authorizeLocked } from './access.js';
import { membershipReply } from './card.js';
import { SECTIONS } from './sections.js';

export const LISTED_STATUSES = Object.keys(SECTIONS);

export const memberReply = membershipReply.omit({ muted: true }).extend({
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  note: z.string().nullable().describe('With a request; for organizers').optional(),
});

/** Someone's standing in a group, with their name. The status is 'none' if they never had one. */
export async function getMember({ db }, groupId, userId) {
  const member = await db.one(sql`
    select m.*, u.id as user_id, u.display_name, u.photo_url,
      coalesce(m.status, 'none') as status
    from users u left join memberships m on m.user_id = u.id and m.group_id = ${groupId}
    where u.id = ${userId} and u.deleted_at is null`);
  if (!member) throw notFound('person');
  return member;
}

/** Owner and admins first, then in order of arrival. With no `status`, all members. */
export async function listMembers(ctx, { groupId, userId }, { status, q, limit, cursor }) {
  const level = status && status !== 'active' ? 'organizer' : 'member';
  const viewer = await authorize(ctx, level, groupId, userId);
  const [first, last] = SECTIONS[status ?? 'active'];
  const key = sql`m.section, m.joined_at, m.user_id`;
  const rows = await ctx.db.all(sql`
    select m.*, u.display_name, u.photo_url
    from memberships m join users u on u.id = m.user_id
    where m.group_id = ${groupId} and m.section between ${first} and ${last}
      ${status ? sql`and m.status = ${status}` : empty}
      ${q ? sql`and m.folded_name like ${containing(foldText(q))}` : empty}
      ${afterCursor(cursor, key)}
    order by ${key} limit ${limit + 1}`);
  const items = isOrganizer(viewer) ? rows : rows.map(({ note, ...member }) => member);
  return toPage(items, limit, (member) => [member.section, member.joinedAt, member.userId]);
}

/** Keeps the name that searches compare in step with the profile. The caller holds `lockPerson`. */
export const renameMember = ({ db }, { id, foldedName }) =>
  db.run(sql`
    update memberships set folded_name = ${foldedName}
    where user_id = ${id} and folded_name <> ${foldedName}`);

export function setMuted(ctx, { groupId, userId }, muted) {
  return ctx.transaction(async (tx) => {
    await authorizeLocked(tx, 'member', groupId, userId);
    tx.publish('memberships', userId);
    return tx.db.one(sql`
      update memberships set muted = ${muted}
      where group_id = ${groupId} and user_id = ${userId} returning *`);
  });
}
