import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';

export const KEPT_AFTER_START = DAY;

/**
 * SQL for until when someone who left a group may follow a registration or booking that they keep
 * (`isKept`): a day after its start. Null without one, or if their `memberStatus` is removed.
 */
export const keptUntil = ({ isKept, startsAt }, memberStatus) => sql`
  case when ${isKept} and ${memberStatus} is distinct from 'removed'
    then ${startsAt} + make_interval(mins => ${KEPT_AFTER_START}) end`;

/**
 * SQL over a group `g` and a person's membership `m`: whether they may see an item as it is today.
 * Anyone else is shown only what their payment recorded.
 */
export const seesItem = (claim, now) => sql`coalesce(
  g.visibility = 'public' or m.status in ${AS_MEMBER} or ${keptUntil(claim, sql`m.status`)} > ${now},
  false)`;
