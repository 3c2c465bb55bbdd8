import { createHash } from 'node:crypto';
import PQueue from 'p-queue';
import { sql } from '#platform/sql.js';
import { writeCalendar } from './ical.js';

// Many readers at once would otherwise take all of the database's connections, and the memory.
const turns = new PQueue({ concurrency: 2 });

/** The database sums up the entries, so a calendar that the reader has already is never fetched. */
async function tagOf({ db, config }, { name, entries }) {
  const { digest } = await db.one(sql`
    select sum(hash_record_extended(entry, 0))::text as digest from (${entries}) entry`);
  return createHash('sha256').update(`${digest} ${config.publicUrl} ${name}`).digest('base64url');
}

async function build(ctx, { name, entries }) {
  const rows = await ctx.db.all(sql`select * from (${entries}) entry order by starts_at, item_id`);
  return writeCalendar(ctx, name, rows);
}

export async function sendCalendar(ctx, reply, calendar) {
  const tag = await turns.add(() => tagOf(ctx, calendar));
  const isKnown = reply.request.headers['if-none-match']?.includes(tag);
  const body = isKnown ? undefined : await turns.add(() => build(ctx, calendar));
  // The tag is weak, since each copy has its own DTSTAMP.
  reply.headers({ etag: `W/"${tag}"`, 'cache-control': 'private, no-cache' });
  return isKnown ? reply.code(304).send() : reply.type('text/calendar; charset=utf-8').send(body);
}
