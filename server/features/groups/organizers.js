import { sql } from '#platform/sql.js';
import { notifySelected } from '../notices/notify.js';
import { ORGANIZERS } from './sections.js';

/** A SELECT of the `user_id` of a group's owner and admins. */
export const organizersOf = (groupId) =>
  sql`select user_id from memberships where group_id = ${groupId} and ${ORGANIZERS}`;

/** Sends a notice to the organizers of its group, but for those in `except`. */
export const tellOrganizers = (tx, notice, except = []) =>
  notifySelected(
    tx,
    notice,
    sql`${organizersOf(notice.groupId)} and user_id <> all (${except}::uuid[])`,
  );
