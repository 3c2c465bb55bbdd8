import { sql } from '#platform/sql.js';

// Standing is guarded by advisory locks, since a non-member has no row to lock. Whatever gives a
// person something (a spot, a membership, a new item) takes them shared and then checks standing.
// Whatever lowers standing takes them exclusively. Always people first, then groups, then rows.
const PERSON = sql`1`;
const GROUP = sql`2`;
const HOST = sql`3`;

function sharedLocks(groups, people) {
  const groupIds = Array.isArray(groups) ? sql`unnest(${groups}::uuid[])` : sql`(${groups})::uuid`;
  return sql`
    select pg_advisory_xact_lock_shared(space, hashtext(id::text)) from (
      select ${PERSON} as space, unnest(${people}::uuid[]) as id
      union all select ${GROUP}, ${groupIds}
      order by space, id) keys`;
}

/**
 * Keeps the standing of `people` in `groups` (ids, or SQL for one id) from being lowered, locks
 * `row` (a SELECT … FOR NO KEY UPDATE), and runs `read`. Resolves to `{ row, found }`.
 *
 * All share one round trip. The locks are given as data and sent here, before `read` is called,
 * so nothing that a caller awaits can let a read overtake them.
 */
export async function lockThenRead({ db }, { groups, people, row }, read) {
  const [, locked, found] = await Promise.all([
    db.run(sharedLocks(groups, people)),
    row && db.one(row),
    read?.(),
  ]);
  return { row: locked, found };
}

/** For leaving, removal, turning private and deleting. Nothing else in the group gives meanwhile. */
export const lockGroup = ({ db }, groupId) =>
  db.run(sql`select pg_advisory_xact_lock(${GROUP}, hashtext(${groupId}::uuid::text))`);

/** For changing or deleting an account, and for managing a member. Before any group's lock. */
export const lockPerson = ({ db }, userId) =>
  db.run(sql`select pg_advisory_xact_lock(${PERSON}, hashtext(${userId}::uuid::text))`);

/** Keeps anyone else from selling this person's time. `userId` is SQL. After the slots' own locks. */
export const lockHost = ({ db }, userId) =>
  db.run(sql`select pg_advisory_xact_lock(${HOST}, hashtext((${userId})::uuid::text))`);
