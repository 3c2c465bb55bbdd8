import { isShort } from '#core/queue/minimum.js';
import { sql } from '#platform/sql.js';
import { tellOrganizers } from '../groups/organizers.js';
import { aboutEvent } from '../notices/about.js';

/** Tells the organizers that a locked event is short of players, once until it has recovered. */
export async function watchMinimum(tx, event) {
  const short = isShort(event, tx.clock.now());
  if (short === event.knownShort) return;
  await tx.db.run(sql`update events set known_short = ${short} where id = ${event.id}`);
  if (short) await tellOrganizers(tx, { ...aboutEvent(event), kind: 'short_of_players' });
}
