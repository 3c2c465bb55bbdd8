import * as z from 'zod';
import { isMember, isOrganizer } from '#core/access.js';
import { notFound } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { utcOffsetMinutes } from '#platform/timeZones.js';
import { AS_MEMBER } from './access.js';
import { isOpenFor } from './audience.js';
import {
  groupCard,
  GROUP_CARD_COLUMNS,
  groupCardJoins,
  groupOutline,
  toGroupCard,
} from './card.js';
import { hasAmounts } from './currency.js';
import { MEMBERS, ORGANIZERS, REQUESTS } from './sections.js';
import { timeZoneOf } from './timeZone.js';
import { getUnread, UNREAD, unreadReply } from './unread.js';

const FIRST_MEMBERS_COUNT = 4;

const person = z.object({ displayName: z.string(), photoUrl: z.string().nullable() });

export const myGroupCard = groupCard.extend({ unread: unreadReply });

export const groupDetail = myGroupCard
  .extend({
    owner: person,
    faces: z.array(person).describe('The first few members; for members'),
    payoutAccountId: z.string().nullable().describe('For organizers'),
    paymentInstructions: z.string().nullable().describe('For organizers'),
    requestCount: z.int().describe('People asking to join; for organizers'),
    reportCount: z.int().describe('Open reports; for organizers'),
    currencyFixed: z.boolean().describe('For organizers'),
    utcOffsetMinutes: z.int().describe('At its position, at present; for organizers'),
  })
  .partial()
  .extend(groupOutline.shape);

const firstMembersOf = ({ db }, groupId) =>
  db.all(sql`
    select u.display_name, u.photo_url from memberships m join users u on u.id = m.user_id
    where m.group_id = ${groupId} and ${MEMBERS}
    order by m.section, m.joined_at, m.user_id limit ${FIRST_MEMBERS_COUNT}`);

/** Columns over `groups g`: the requests to join and the reports that wait for this organizer. */
export const waitingForOrganizer = (viewerId) => sql`
  (select count(*) from memberships where group_id = g.id and ${REQUESTS}) as request_count,
  (select count(*) from reports r where r.group_id = g.id and ${isOpenFor(viewerId)}) as report_count`;

async function organizerFacts(ctx, { id: groupId, lat, lng }, viewerId) {
  const [facts, currencyFixed, timeZone] = await Promise.all([
    ctx.db.one(sql`
      select payout_account_id, payment_instructions, ${waitingForOrganizer(viewerId)} from groups g where id = ${groupId}`),
    hasAmounts(ctx, groupId),
    timeZoneOf(ctx, { groupId, lat, lng }),
  ]);
  return { ...facts, currencyFixed, utcOffsetMinutes: utcOffsetMinutes(ctx.clock.now(), timeZone) };
}

/** As much of the group as the viewer may see. */
export async function getGroup(ctx, groupId, viewerId) {
  const row = await ctx.db.one(sql`
    select ${GROUP_CARD_COLUMNS}, owner.display_name, owner.photo_url
    from groups g join users owner on owner.id = g.owner_id ${groupCardJoins(viewerId)}
    where g.id = ${groupId} and g.deleted_at is null`);
  if (!row) throw notFound('group');
  const group = toGroupCard(row);
  group.owner = { displayName: row.displayName, photoUrl: row.photoUrl };
  if (!isMember(group.myMembership)) {
    return group.visibility === 'private' ? groupOutline.parse(group) : group;
  }
  const [faces, facts, unread] = await Promise.all([
    firstMembersOf(ctx, groupId),
    isOrganizer(group.myMembership) && organizerFacts(ctx, group, viewerId),
    getUnread(ctx, groupId, viewerId),
  ]);
  return { ...group, faces, unread, ...facts };
}

/** The groups that the person is a member of, by name. */
export async function listMyGroups({ db }, userId, { role, limit, cursor }) {
  const rows = await db.all(sql`
    select ${GROUP_CARD_COLUMNS}, g.folded_name, ${UNREAD} as unread
    from groups g ${groupCardJoins(userId)}
    where mine.status in ${AS_MEMBER} and g.deleted_at is null
      ${role ? sql`and ${ORGANIZERS}` : empty}
      ${afterCursor(cursor, sql`g.folded_name, g.id`)}
    order by g.folded_name, g.id limit ${limit + 1}`);
  return toPage(rows.map(toGroupCard), limit, (group) => [group.foldedName, group.id]);
}
