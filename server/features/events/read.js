import * as z from 'zod';
import { demand, isMember, isOrganizer } from '#core/access.js';
import { nextNudgeTime } from '#core/queue/prompts.js';
import { notFound } from '#core/refusal.js';
import { EVENT_SETTINGS, SETTING_NAMES } from '#core/schemas/events.js';
import { addMinutes } from '#core/time.js';
import { messageReply, readMessages } from './messages.js';
import { LONGEST_EVENT } from '#core/timeRules.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { columnsOf, empty, raw, sql } from '#platform/sql.js';
import { utcOffsetMinutes } from '#platform/timeZones.js';
import { shownName } from '../accounts/shownName.js';
import { hasPaidTime } from './queue/people.js';
import { STANDING_COLUMNS, standingJoin, standingOf } from './access.js';
import { eventCard, eventCardColumns, toEventCard } from './card.js';
import { nextNudgeAt } from './nudge.js';

const RECENT_EVENTS = 200;
const MAX_VENUES = 8;

// The detail has every setting, whether or not lists show it.
const OTHER_SETTINGS = SETTING_NAMES.filter((name) => !(name in eventCard.shape));
const OTHER_COLUMNS = columnsOf('e', OTHER_SETTINGS);

const earlierPart = (fields) => eventCard.pick(fields).extend({ until: instant }).optional();
const earlier = z.object({
  time: earlierPart({ startsAt: true, endsAt: true, timeZone: true, utcOffsetMinutes: true }),
  venue: earlierPart({ venueLabel: true }),
});

export const eventDetail = eventCard.extend({
  ...Object.fromEntries(OTHER_SETTINGS.map((name) => [name, EVENT_SETTINGS[name].schema])),
  note: z.string().nullable().describe('The organizer’s, with the last change or the cancellation'),
  endUtcOffsetMinutes: z.int(),
  opensUtcOffsetMinutes: z.int().nullable(),
  refundUntil: instant,
  movedAt: instant.nullable(),
  earlier: earlier.nullable().describe('The time and the venue before each last changed'),
  newestMessage: messageReply.nullable().describe('Of those meant for me; of all, for organizers'),
  paymentInstructions: z
    .string()
    .nullable()
    .describe('With a fee at the venue, for those who have or had a spot'),
  nextNudgeAt,
  groupCoverUrl: z.string().nullable(),
  hostName: z.string(),
  hostPhotoUrl: z.string().nullable(),
  isMember: z.boolean(),
  isOrganizer: z.boolean(),
  isPaidMember: z.boolean(),
  isRegular: z.boolean().describe('Of its series'),
  everyWeek: z.boolean().describe('I am in its series every week'),
  version: z.int().describe('Rises with every change, the queue’s included'),
  revision: z.int().describe('Rises with every edit'),
});

const paymentInstructionsFor = (viewerId) => sql`case
  when (e.venue_fee_cents > 0 or e.dues_cents > 0) and exists (
    select from rsvps where event_id = e.id and person_id = ${viewerId} and spot_at is not null)
  then g.payment_instructions end`;

export async function getEvent(ctx, eventId, viewerId) {
  const event = await ctx.db.one(sql`
    select ${eventCardColumns(viewerId)}, ${STANDING_COLUMNS}, ${OTHER_COLUMNS}, e.note,
      e.end_utc_offset_minutes, e.refund_until, e.moved_at, e.earlier, e.version, e.revision,
      e.message_count, e.nudged_at, g.cover_url as group_cover_url, ${shownName('host')} as host_name,
      host.photo_url as host_photo_url, coalesce(${hasPaidTime(ctx.clock.now())}, false) as is_paid_member,
      coalesce(player.regular, false) as is_regular, coalesce(player.every_week, false) as every_week,
      ${paymentInstructionsFor(viewerId)} as payment_instructions
    from events e join groups g on g.id = e.group_id join users host on host.id = e.author_id
    ${standingJoin(viewerId)}
    left join series_players player on player.series_id = e.series_id and player.user_id = ${viewerId}
    where e.id = ${eventId} and e.deleted_at is null`);
  if (!event) throw notFound('event');
  const standing = standingOf(event);
  demand('view', standing);
  event.opensUtcOffsetMinutes =
    event.rsvpOpensAt && utcOffsetMinutes(event.rsvpOpensAt, event.timeZone);
  event.isMember = isMember(standing);
  event.isPaidMember &&= event.isMember;
  event.isOrganizer = isOrganizer(standing);
  event.nextNudgeAt = event.isOrganizer ? nextNudgeTime(event, ctx.clock.now()) : null;
  const messages =
    event.messageCount > 0 ? await readMessages(ctx, eventId, viewerId, standing) : [];
  event.newestMessage = messages[0] ?? null;
  return toEventCard(event);
}

/**
 * Upcoming events, those under way included, soonest first; or past ones, latest first. Organizers
 * also get the called-off ones.
 */
export async function listGroupEvents(
  { db, clock },
  standing,
  viewerId,
  { when, seriesId, limit, cursor },
) {
  const now = clock.now();
  const [period, order] =
    when === 'past'
      ? [sql`e.ends_at <= ${now} and e.starts_at < ${now}`, 'desc']
      : [sql`e.ends_at > ${now} and e.starts_at > ${addMinutes(now, -LONGEST_EVENT)}`, 'asc'];
  const rows = await db.all(sql`
    select ${eventCardColumns(viewerId)} from events e join groups g on g.id = e.group_id
    where e.group_id = ${standing.groupId} and ${period}
      and ${isOrganizer(standing) ? sql`e.deleted_at is null` : sql`e.status <> 'cancelled'`}
      ${seriesId ? sql`and e.series_id = ${seriesId}` : empty}
      ${afterCursor(cursor, sql`e.starts_at, e.id`, order)}
    order by e.starts_at ${raw(order)}, e.id ${raw(order)} limit ${limit + 1}`);
  return toPage(rows.map(toEventCard), limit, ({ startsAt, id }) => [startsAt, id]);
}

/** The venues of the group's latest events, most used first. */
export async function listVenues({ db }, groupId) {
  const items = await db.all(sql`
    select venue_label as label, venue_link as link, lat, lng from (
      select venue_label, venue_link, lat, lng from events
      where group_id = ${groupId} and lat is not null order by starts_at desc limit ${RECENT_EVENTS}) recent
    group by venue_label, venue_link, lat, lng
    order by count(*) desc, venue_label limit ${MAX_VENUES}`);
  return { items, next: null };
}
