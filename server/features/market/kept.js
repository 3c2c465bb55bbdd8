import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';

export const KEPT_AFTER_START = DAY;

/**
 * SQL over a group `g` and a person's membership `m`: whether they may see an item as it is today.
 * Whoever may view the group does. So does someone who left it but keeps a registration or booking
 * (`isKept`), until a day after its start. Anyone else is shown only what their payment recorded.
 */
export const seesItem = ({ isKept, startsAt }, now) => sql`coalesce(
  g.visibility = 'public' or m.status in ${AS_MEMBER}
    or (${isKept} and m.status is distinct from 'removed' and ${startsAt} > ${addMinutes(now, -KEPT_AFTER_START)}),
  false)`;
