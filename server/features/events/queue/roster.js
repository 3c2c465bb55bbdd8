import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { firstThatFit, freeSpots } from '#core/queue/spots.js';
import { toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { toWallClock } from '#platform/timeZones.js';
import { shownName } from '../../accounts/shownName.js';
import { POSITION } from './position.js';
import { readFirstWaiters } from './store.js';

/** The statuses in each half of the roster. */
export const ROSTER_LISTS = { going: ['going', 'pending_payment'], waiting: ['waitlist', 'asked'] };
const SECTIONS = Object.values(ROSTER_LISTS).flat();
export const ROSTER_KEY = [z.int().min(1).max(SECTIONS.length), z.int()];
const FROM_THE_TOP = [1, Number.MIN_SAFE_INTEGER];
const NAMED_IN_PREVIEW = 20;
const STATUS_LABELS = {
  going: 'Going',
  pending_payment: 'Spot held',
  waitlist: 'Waiting',
  asked: 'Asked',
};

/**
 * One statement, so that the positions agree with the rows. A null limit reads everyone. A date
 * that was called off lists those who had been on it.
 */
async function readRoster({ db }, event, { sections, after: [section, place], limit }) {
  const inSection =
    event.status === 'cancelled'
      ? sql`status = 'cancelled' and end_reason = 'event_cancelled' and ended_from = section.status`
      : sql`status = section.status`;
  const rows = await db.all(sql`
    with page as (
      select r.*, section.n as section
      from unnest(${sections}::text[]) with ordinality section (status, n), lateral (
        select * from rsvps
        where event_id = ${event.id} and ${inSection} and section.n >= ${section}
          and place > case when section.n = ${section} then ${place}::bigint else ${FROM_THE_TOP[1]}::bigint end
        order by place limit ${limit}) r
      order by section, place limit ${limit})
    select page.*, coalesce(page.guest_name, ${shownName('u')}) as display_name, u.photo_url, (
      select ${POSITION} from (select * from page where status = 'waitlist' order by place limit 1) r,
        events e where e.id = r.event_id) as first_position
    from page left join users u on u.id = page.user_id
    order by section, place`);
  let waitingSeen = 0;
  for (const row of rows) {
    row.position = row.status === 'waitlist' ? row.firstPosition + waitingSeen++ : null;
  }
  return rows;
}

const SHOWN_TO_EVERYONE = [
  'id',
  'eventId',
  'personId',
  'userId',
  'displayName',
  'photoUrl',
  'status',
  'position',
  'plusOnes',
  'endedFrom',
];

const forEveryone = (rsvp) =>
  Object.fromEntries(SHOWN_TO_EVERYONE.map((name) => [name, rsvp[name]]));

/** Organizers see everyone, with times and ticks; others see who is going. */
export async function listRoster(ctx, event, { list, limit, cursor = FROM_THE_TOP }) {
  const organizer = isOrganizer(event.standing);
  const sections = (ROSTER_LISTS[list] ?? SECTIONS).filter((each) => organizer || each === 'going');
  const rows = await readRoster(ctx, event, { sections, after: cursor, limit: limit + 1 });
  const page = toPage(rows, limit, ({ section, place }) => [section, place]);
  return organizer ? page : { ...page, items: page.items.map(forEveryone) };
}

/** The roster as `sendCsv` takes it. */
export async function rosterAsTable(ctx, event) {
  const rsvps = await readRoster(ctx, event, {
    sections: SECTIONS,
    after: FROM_THE_TOP,
    limit: null,
  });
  return {
    filename: 'roster.csv',
    columns: ['Name', 'Status', 'Position', 'Plus-ones', 'Guest', 'Here', 'Paid', 'RSVP time'],
    rows: rsvps.map((rsvp) => [
      rsvp.displayName,
      STATUS_LABELS[rsvp.endedFrom ?? rsvp.status],
      rsvp.position,
      rsvp.plusOnes,
      !rsvp.userId,
      rsvp.here,
      rsvp.paid,
      toWallClock(rsvp.createdAt, event.timeZone).slice(0, 19).replace('T', ' '),
    ]),
  };
}

/** Who would get in if the event had this capacity (none for no limit). Changes nothing. */
export async function previewCapacity(ctx, event, capacity = null) {
  const now = ctx.clock.now();
  const spots = now < event.startsAt ? freeSpots({ ...event, capacity }) : 0;
  const waiters = spots > 0 ? await readFirstWaiters(ctx, event.id, { spots, now }) : [];
  const admitted = firstThatFit(waiters, spots);
  const named = admitted.slice(0, NAMED_IN_PREVIEW);
  const users = await ctx.db.all(sql`
    select id, display_name from users where id = any (${named.map(({ personId }) => personId)}::uuid[])`);
  const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return {
    count: admitted.length,
    first: named.map((rsvp) => ({
      ...rsvp,
      displayName: rsvp.guestName ?? names.get(rsvp.userId),
    })),
  };
}
