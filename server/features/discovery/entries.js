import { foldText } from '#core/text.js';
import { containing, sql } from '#platform/sql.js';

const SWEEP_BATCH = 5000;

/** Sorts before every id, for the first page. */
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** The list in `discovery_entries` that holds a kind of item, or those of one activity type. */
export const listOf = (kind, activityType) =>
  activityType ? `${kind.name} ${activityType}` : kind.name;

export const namePattern = (q = '') => containing(foldText(q));

/** The moment at which to look at the entries: now, or just before the first start that is wanted. */
export const momentOf = (now, from = null) =>
  sql`greatest(${now}::timestamptz, ${from}::timestamptz - interval '1 microsecond')`;

/** Searches ignore entries whose time has passed, so this only keeps the index small. */
export const sweepChore = {
  name: 'sweep discovery',
  async run({ db, clock }) {
    let swept;
    do {
      swept = await db.run(sql`
        delete from discovery_entries where ctid = any (array(
          select ctid from discovery_entries
          where shown_until <= ${clock.now()} and shown_until < 'infinity'
          order by shown_until limit ${SWEEP_BATCH} for update skip locked))`);
    } while (swept === SWEEP_BATCH);
  },
};
