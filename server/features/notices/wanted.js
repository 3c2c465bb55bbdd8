import { join } from 'sql-template-tag';
import { literals, raw, sql } from '#platform/sql.js';
import { KINDS, kindsWhere } from './kinds/index.js';

const toggleForKind = join(
  kindsWhere(({ toggle }) => toggle).map((kind) =>
    raw(`when '${kind}' then p.${KINDS[kind].toggle.replace(/[A-Z]/g, '_$&')}`),
  ),
  ' ',
);

const MUTABLE = literals(kindsWhere(({ mutable }) => mutable));

/** SQL: whether the person's toggles let a notification of the kind through. */
export const isWanted = (userId, kind) => sql`
  coalesce((select case ${kind} ${toggleForKind} end from notification_prefs p where p.user_id = ${userId}), true)`;

/** SQL over the notification `n`: whether neither a toggle nor a mute silences it. */
export const IS_WELCOME = sql`${isWanted(sql`n.user_id`, sql`n.kind`)}
  and not (n.kind in ${MUTABLE} and exists (
    select from memberships where group_id = n.group_id and user_id = n.user_id and muted offset 0))`;

const theirs = (table) =>
  sql`exists (select from ${raw(table)} where user_id = n.user_id and group_id = n.group_id offset 0)`;

/** SQL over the notification `n`: whether its person ever joined, asked or took part in its group. */
export const IS_ACQUAINTED = sql`(
  exists (
    select from memberships where group_id = n.group_id and user_id = n.user_id
      and not (was_stranger and status in ('removed', 'none')) offset 0)
  or ${join(['rsvps', 'registrations', 'bookings', 'payments'].map(theirs), ' or ')})`;
