import { raw, sql } from '#platform/sql.js';
import { movedFrom } from '../notices/about.js';
import { notifySelected } from '../notices/notify.js';
import { LIVE } from './claims.js';

/** Tells those on the listing or the slots of a new time or venue, once each. */
export async function tellOfMove(tx, kind, itemIds, { before, after, link }) {
  const was = movedFrom(before, after);
  if (!was) return;
  await notifySelected(
    tx,
    { kind: 'event_changed', link, facts: { was } },
    sql`
      select distinct on (user_id) user_id, group_id, ${kind.itemId} as item_id
      from ${raw(kind.claims)} claim join ${kind.described} item on item.id = ${kind.itemId}
      where ${kind.itemId} = any (${itemIds}::uuid[]) and status in ${LIVE}
      order by user_id, item.starts_at`,
  );
}
