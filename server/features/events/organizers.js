import { sql } from '#platform/sql.js';
import { ORGANIZERS } from '../groups/sections.js';
import { notifySelected } from '../notices/notify.js';

export const tellOrganizers = (tx, notice) =>
  notifySelected(
    tx,
    notice,
    sql`select user_id from memberships where group_id = ${notice.groupId} and ${ORGANIZERS}`,
  );
