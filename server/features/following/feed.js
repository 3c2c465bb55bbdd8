import DataLoader from 'dataloader';
import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { earliest } from '#core/time.js';
import { cursorInstant, pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { readTogether } from '#platform/readTogether.js';
import { sql } from '#platform/sql.js';
import { eventCard, eventCardColumns, toEventCard } from '../events/card.js';
import {
  listingCard,
  LISTING_CARD_COLUMNS,
  listingCardJoins,
  toListingCard,
} from '../market/listingCard.js';
import { pageKeys } from './feedKeys.js';

export const feedQuery = pageQuery(cursorInstant, id).extend({
  groupId: id.optional(),
  itemType: z.enum(['event', 'listing'], 'Choose event or listing.').optional(),
  isNew: z.literal('true', 'Choose true, or leave this out.').optional(),
  newSince: cursorInstant.optional().describe('Counts as new from then, not from my last look'),
});

export const feedReply = pageOf(
  z
    .object({ ...eventCard.shape, ...listingCard.shape })
    .partial()
    .extend({
      itemType: z.string().describe('event or listing; the other fields are those of its card'),
      itemId: z.string(),
      isNew: z.boolean(),
      laterDates: z.int().describe('On the last date shown of a series: how many more there are'),
    }),
).extend({
  newSince: instant.nullable().describe('Null on an empty page'),
  asOf: instant,
});

/** The card of each `{ itemId, userId }`, as that person sees it, in the same order. */
async function readListings({ db }, keys) {
  const rows = await db.all(sql`
    select ${LISTING_CARD_COLUMNS}
    from unnest(${keys.map(({ itemId }) => itemId)}::uuid[], ${keys.map(({ userId }) => userId)}::uuid[])
      with ordinality wanted (id, user_id, n)
    join listings l on l.id = wanted.id join groups g on g.id = l.group_id
    ${listingCardJoins(sql`wanted.user_id`)} order by wanted.n`);
  return rows.map(toListingCard);
}

const pageRows = ({ userId, ...query }, now) => sql`
    ${pageKeys(userId, now, query)}
    select page.item_type, page.item_id, page.starts_at as sorted_at, page.is_new,
      (select since from visit) as new_since, ${eventCardColumns(userId)},
      case when page.ends_series then (
        select count(*) from events later
        where later.group_id = e.group_id and later.series_id = e.series_id
          and later.status = 'scheduled' and (later.starts_at, later.id) > (e.starts_at, e.id)
      ) else 0 end as later_dates
    from page
    left join events e on e.ctid = page.event_row
    left join groups g on g.id = e.group_id
    order by page.starts_at, page.item_id`;

/**
 * Returns `listFeed(userId, query)`: the open listings of the person's groups, and their events
 * that have not ended, soonest first. Feeds that are read at the same moment share their queries.
 */
export function createFeed(ctx) {
  const readPage = readTogether(ctx.db, { userId: 'uuid' }, (request) =>
    pageRows(request, ctx.clock.now()),
  );
  const listingLoader = new DataLoader((keys) => readListings(ctx, keys), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async function listFeed(userId, query) {
    const asOf = ctx.clock.now();
    const rows = await readPage({ ...query, userId });
    const { items, next } = toPage(rows, query.limit, ({ sortedAt, itemId }) => [sortedAt, itemId]);
    const withListing = async ({ itemType, itemId, isNew, laterDates }) =>
      Object.assign(await listingLoader.load({ itemId, userId }), {
        itemType,
        itemId,
        isNew,
        laterDates,
      });
    const cards = items.map((row) =>
      row.itemType === 'event' ? toEventCard(row) : withListing(row),
    );
    return { items: await Promise.all(cards), next, newSince: rows[0]?.newSince ?? null, asOf };
  };
}

/** What had arrived by `until` is no longer new. A late report from another device moves nothing back. */
export function markFeedSeen({ db, clock }, userId, { until = clock.now() }) {
  return db.run(sql`
    insert into feed_visits (user_id, seen_at) values (${userId}, ${earliest(until, clock.now())})
    on conflict (user_id) do update set seen_at = greatest(feed_visits.seen_at, excluded.seen_at)`);
}
