import { join } from 'sql-template-tag';
import { TOGGLE_OF_KIND } from '#core/notificationKinds.js';
import { raw, sql } from '#platform/sql.js';

const toggleForKind = join(
  Object.entries(TOGGLE_OF_KIND).map(([kind, toggle]) =>
    raw(`when '${kind}' then p.${toggle.replace(/[A-Z]/, '_$&')}`),
  ),
  ' ',
);

/** SQL: whether the person's toggles let a notification of the kind through. */
export const isWanted = (userId, kind) => sql`
  coalesce((select case ${kind} ${toggleForKind} end from notification_prefs p where p.user_id = ${userId}), true)`;
