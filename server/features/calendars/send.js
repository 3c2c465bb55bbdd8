import { createHash } from 'node:crypto';
import PQueue from 'p-queue';
import { sql } from '#platform/sql.js';
import { writeCalendar } from './ical.js';

// Many readers at once would otherwise take all of the database's connections, and the memory.
const oneByOne = new PQueue({ concurrency: 1 });

// The database sums the entries up, so a calendar that the reader has already is never fetched.
const DIGEST = sql`sum(hash_record_extended(entry, 0))::text as digest`;

// Sessions run in UTC.
const DATE_TIME = sql`'YYYYMMDD"T"HH24MISS"Z"'`;

function tagOf({ config }, name, rows) {
  const sum = rows.reduce((total, { digest }) => total + BigInt(digest ?? 0), 0n);
  return createHash('sha256').update(`${sum} ${config.publicUrl} ${name}`).digest('base64url');
}

/**
 * The entries by their texts, which a series' dates share, so that each is read and written once.
 * The dates are words, since making JSON of them takes the database longer than finding them.
 */
const byText = (entries) => sql`
  select title, description, group_name, venue_label, venue_link, venue_town, lat, lng, ${DIGEST},
    string_agg(concat_ws(' ',
      to_char(starts_at, ${DATE_TIME}), item_id, link, revision, status, to_char(ends_at, ${DATE_TIME})
    ), ',') as dates
  from (${entries}) entry
  group by title, description, group_name, venue_label, venue_link, venue_town, lat, lng`;

/** Resolves to the calendar's `tag`, with its `body` unless that is among the `knownTags`. */
async function read(ctx, { name, entries }, knownTags) {
  if (knownTags) {
    const tag = tagOf(ctx, name, await ctx.db.all(sql`select ${DIGEST} from (${entries}) entry`));
    if (knownTags.includes(tag)) return { tag };
  }
  const texts = await ctx.db.all(byText(entries));
  return { tag: tagOf(ctx, name, texts), body: await writeCalendar(ctx, name, texts) };
}

export async function sendCalendar(ctx, reply, calendar) {
  const knownTags = reply.request.headers['if-none-match'];
  const { tag, body } = await oneByOne.add(() => read(ctx, calendar, knownTags));
  // The tag is weak, since each copy has its own DTSTAMP.
  reply.headers({ etag: `W/"${tag}"`, 'cache-control': 'private, no-cache' });
  return body ? reply.type('text/calendar; charset=utf-8').send(body) : reply.code(304).send();
}
