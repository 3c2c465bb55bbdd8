import { sql } from '#platform/sql.js';
import { ORGANIZERS } from './sections.js';

// SQL for who is shown whose words in a group. Each argument is an id or a qualified column.

/** A block hides its person's words, but not from an organizer, who must moderate them. */
export const blockHides = (groupId) => sql`not exists (
  select from memberships where group_id = ${groupId} and user_id = blocks.blocker_id and ${ORGANIZERS})`;

export const isShown = (groupId, authorId, viewerId) => sql`not exists (
  select from blocks
  where blocker_id = ${viewerId} and blocked_id = ${authorId} and ${blockHides(groupId)})`;

/** Over `reports r`. A note can give its writer away, so nobody is shown reports of themselves. */
export const isOpenFor = (organizerId) =>
  sql`r.closed_at is null and r.person_id <> ${organizerId}`;
