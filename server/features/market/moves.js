import { jsonb, sql } from '#platform/sql.js';
import { movedFrom } from '../notices/about.js';
import { notifySelected } from '../notices/notify.js';
import { peopleOn } from './claims.js';

/** Tells those on the listing or the slots of a new time, length or venue, once each. */
export async function tellOfMove(tx, kind, itemIds, { before, after, link }) {
  const moved = movedFrom(before, after);
  const hasNewLength = before.durationMin !== after.durationMin;
  if (!moved && !hasNewLength) return;
  const was = jsonb({ timeZone: before.timeZone, ...moved });
  const oldEnd = sql`iso(starts_at + make_interval(mins => ${before.durationMin}))`;
  const facts = hasNewLength ? sql`${was} || jsonb_build_object('endsAt', ${oldEnd})` : was;
  await notifySelected(
    tx,
    { kind: 'event_changed', link },
    sql`select *, jsonb_build_object('was', ${facts}) as facts from (${peopleOn(kind, itemIds)}) people`,
  );
}
