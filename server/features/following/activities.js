import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { ITEM_TYPES } from '#core/schemas/market.js';
import { afterCursor, cursorInstant, pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { raw, sql } from '#platform/sql.js';
import { eventCard, eventCardColumns, toEventCard } from '../events/card.js';
import { commitmentsOf, STANDS } from './commitments.js';

const WAS_CHARGED = sql`p.paid_at is not null and p.total_cents > 0`;

export const activitiesQuery = pageQuery(cursorInstant, id).extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past.').default('upcoming'),
});

export const activitiesReply = pageOf(
  z.object({
    id: z.string().describe('Of the RSVP, registration or booking, or of a membership’s payment'),
    itemType: z.enum(ITEM_TYPES),
    itemId: z.string().describe('An event, a listing, a slot or a plan'),
    link: z.string().describe('A path in the app'),
    groupId: z.string(),
    groupName: z.string(),
    activityType: z.string(),
    title: z.string(),
    status: z.string().describe('My own: that of the RSVP, registration, booking or membership'),
    missedOut: z.boolean().describe('I was still waiting when the event started'),
    calledOff: z.boolean().describe('The organizers cancelled it'),
    removed: z.boolean().describe('The organizers took me off it'),
    quantity: z.int(),
    unpaidHolds: z.int().describe('How many of my holds in a row went unpaid'),
    holdExpiresAt: instant.nullable(),
    startsAt: instant,
    endsAt: instant.nullable(),
    timeZone: z.string().nullable(),
    utcOffsetMinutes: z.int().nullable(),
    venueLabel: z.string().nullable(),
    paymentId: z.string().nullable().describe('The next three are this payment’s'),
    paymentStatus: z.string().nullable(),
    totalCents: z.int().nullable(),
    refundRequest: z.string().nullable(),
    currency: z.string(),
    event: eventCard
      .extend({ refundUntil: instant, movedAt: instant.nullable() })
      .nullable()
      .describe('For an upcoming RSVP, also to a date that was called off'),
  }),
);

async function readEvents({ db }, userId, activities) {
  const ids = activities.filter(({ itemType }) => itemType === 'event').map(({ itemId }) => itemId);
  if (ids.length === 0) return new Map();
  const rows = await db.all(sql`
    select ${eventCardColumns(userId)}, e.refund_until, e.moved_at
    from events e join groups g on g.id = e.group_id
    where e.id = any (${ids}::uuid[])`);
  return new Map(rows.map((row) => [row.id, toEventCard(row)]));
}

/**
 * Upcoming ones soonest first, with a membership at its end; past ones latest first. What was
 * cancelled is past, and is listed only if that was the organizers' doing or money was paid. A
 * called-off date is upcoming until its end, which is null for someone who may no longer see it.
 */
export async function listActivities(ctx, userId, { when, limit, cursor }) {
  const now = ctx.clock.now();
  const isUpcoming = sql`(${STANDS} and c.over_at > ${now}
    or c.item_type = 'event' and c.called_off and coalesce(c.ends_at > ${now}, false))`;
  const [period, order] =
    when === 'upcoming'
      ? [isUpcoming, 'asc']
      : [
          sql`not ${isUpcoming} and (${STANDS} or c.called_off or c.removed or ${WAS_CHARGED})`,
          'desc',
        ];

  const rows = await ctx.db.all(sql`
    select c.id, c.item_type, c.item_id, c.link, c.group_id, g.name as group_name, c.title,
      coalesce(c.activity_type, g.activity_types[1]) as activity_type,
      case when c.status = 'active' and c.over_at <= ${now} then 'expired' else c.status end as status,
      c.status = 'waitlist' and c.over_at <= ${now} as missed_out, c.called_off, c.removed, c.quantity,
      c.unpaid_holds,
      c.hold_expires_at, c.starts_at, c.ends_at, c.time_zone, c.utc_offset_minutes, c.venue_label, sorted_at,
      p.id as payment_id, p.status as payment_status, p.total_cents, p.refund_request, g.currency
    from (${commitmentsOf(userId, now)}) c
    cross join lateral (
      select case when c.item_type = 'membership' then c.ends_at else c.starts_at end as sorted_at) sort
    join groups g on g.id = c.group_id
    left join payments p on p.id = c.payment_id
    where ${period} ${afterCursor(cursor, sql`sorted_at, c.id`, order)}
    order by sorted_at ${raw(order)}, c.id ${raw(order)} limit ${limit + 1}`);

  const page = toPage(rows, limit, (row) => [row.sortedAt, row.id]);
  const events = await readEvents(ctx, userId, when === 'upcoming' ? page.items : []);
  for (const activity of page.items) activity.event = events.get(activity.itemId) ?? null;
  return page;
}
