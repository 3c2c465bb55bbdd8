import * as z from 'zod';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { isOwed, OWED_CENTS, OWED_DATES, owedDate, STILL_HERE } from './debts.js';
import { remindedWithinWeek } from './remind.js';
import { unplayedOf } from './unplayed.js';

const balance = z.object({ owesCents: z.int(), dates: z.array(owedDate) });

export const personBalance = balance.extend({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  remindedAt: instant.nullable().describe('Within the last week'),
});

export const guestDebt = owedDate.extend({ personId: z.string(), displayName: z.string() });

export const myBalance = balance.extend({
  groupId: z.string(),
  groupName: z.string(),
  currency: z.string(),
  paymentInstructions: z.string().nullable(),
});

export const duesSummary = z.object({
  currency: z.string(),
  paymentInstructions: z.string().nullable(),
  owesCents: z.int().describe('By everyone, named guests included'),
  peopleCount: z.int().describe('Who owe, without named guests'),
  guestCount: z.int(),
  unplayedCount: z.int().describe('Paid, did not play'),
});

/** Who owes the group, by name. They need not be members. */
export async function listBalances({ db, clock }, groupId, { limit, cursor }) {
  const now = clock.now();
  const rows = await db.all(sql`
    select page.*,
      (select ${OWED_DATES} from rsvps r
        where r.group_id = ${groupId} and r.person_id = page.user_id and ${isOwed(now)}) as dates,
      ${remindedWithinWeek(groupId, sql`page.user_id`, now)} as reminded_at
    from (
      select u.id as user_id, u.display_name, u.folded_name, u.photo_url, owed.owes_cents
      from (
        select r.user_id, sum(${OWED_CENTS}) as owes_cents from rsvps r
        where r.group_id = ${groupId} and ${isOwed(now)} group by r.user_id) owed
      join users u on u.id = owed.user_id
      where u.deleted_at is null ${afterCursor(cursor, sql`u.folded_name, u.id`)}
      order by u.folded_name, u.id limit ${limit + 1}) page
    order by folded_name, user_id`);
  return toPage(rows, limit, ({ foldedName, userId }) => [foldedName, userId]);
}

/** A guest is a name on one date, so their debts are not added up. Latest first. */
export async function listGuestDebts({ db, clock }, groupId, { limit, cursor }) {
  const rows = await db.all(sql`
    select r.person_id, r.guest_name as display_name, r.plus_ones, ${OWED_CENTS} as owes_cents,
      r.event_id, r.starts_at, e.title, e.utc_offset_minutes
    from rsvps r, lateral (select * from events where id = r.event_id limit 1) e
    where r.group_id = ${groupId} and r.user_id is null and ${isOwed(clock.now())}
      ${afterCursor(cursor, sql`r.starts_at, r.person_id`, 'desc')}
    order by r.starts_at desc, r.person_id desc limit ${limit + 1}`);
  return toPage(rows, limit, ({ startsAt, personId }) => [startsAt, personId]);
}

/** What the person owes each group, also those that they have left. */
export async function listMyBalances({ db, clock }, userId, { limit, cursor }) {
  const rows = await db.all(sql`
    select owed.*, g.name as group_name, g.currency, g.payment_instructions
    from (
      select r.group_id, sum(${OWED_CENTS}) as owes_cents, ${OWED_DATES} as dates from rsvps r
      where r.user_id = ${userId} and ${isOwed(clock.now())} ${afterCursor(cursor, sql`r.group_id`)}
      group by r.group_id) owed
    join groups g on g.id = owed.group_id and g.deleted_at is null
    order by owed.group_id limit ${limit + 1}`);
  return toPage(rows, limit, ({ groupId }) => [groupId]);
}

/** The totals of a group's three lists. */
export function summarizeDues({ db, clock }, groupId) {
  const now = clock.now();
  return db.one(sql`
    select g.currency, g.payment_instructions, owed.*,
      (select count(*) from ${unplayedOf(groupId, now)}) as unplayed_count
    from groups g, (
      select coalesce(sum(${OWED_CENTS}), 0) as owes_cents, count(distinct r.user_id) as people_count,
        count(*) filter (where r.user_id is null) as guest_count
      from rsvps r where r.group_id = ${groupId} and ${isOwed(now)} and ${STILL_HERE}) owed
    where g.id = ${groupId}`);
}
