import PQueue from 'p-queue';
import { sql } from '#platform/sql.js';
import { narrowPicture } from './encode.js';
import { readPicture } from './store.js';

// Apart from the uploads' queue, so that a reader never waits for a huge photo.
const resizer = new PQueue({ concurrency: 1 });

async function addWidth(ctx, { url, size, width }) {
  const whole = await readPicture(ctx, { url, size });
  const bytes = await narrowPicture(whole.bytes, width);
  // The picture may have been deleted meanwhile, or another process may have been quicker.
  await ctx.db.run(sql`
    insert into upload_widths (url, size, width, bytes)
    select url, ${size}, ${width}::int, ${bytes}::bytea from uploads where url = ${url} for key share
    on conflict do nothing`);
  return { ...whole, bytes };
}

/** Like `readPicture`, but makes a width that is missing, and keeps it for all later readers. */
export const readAtWidth = async (ctx, wanted) =>
  (await readPicture(ctx, wanted)) ??
  resizer.add(async () => (await readPicture(ctx, wanted)) ?? addWidth(ctx, wanted));
