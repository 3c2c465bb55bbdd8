import { raw, sql } from '#platform/sql.js';
import { describeMove } from '../events/wording.js';
import { notify } from '../notices/notify.js';
import { LIVE } from './claims.js';

/** Tells those on the listing or the slots of a new time or venue, once each. */
export async function tellOfMove(tx, kind, itemIds, { before, after, link }) {
  const body = describeMove(before, after);
  if (!body) return;
  const people = await tx.db.all(sql`
    select distinct user_id, group_id from ${raw(kind.claims)}
    where ${kind.itemId} = any (${itemIds}::uuid[]) and status in ${LIVE}`);
  const notice = { kind: 'event_changed', title: `Changed: ${after.title}`, body, link };
  await notify(
    tx,
    people.map((person) => ({ ...person, ...notice })),
  );
}
