import { demand } from '#core/access.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';
import { getStanding } from '../groups/access.js';
import { viewChanged } from '../groups/liveViews.js';
import { retract } from '../notices/retract.js';
import { closeReports } from './moderation/review.js';

// What messages, posts and comments have in common.

/** The name of the author, `users u`. It is always joined, so a deleted account loses it at once. */
export const authorName = shownName('u');

/** People may delete their own words, even after leaving, and organizers anyone's. */
export async function authorizeDeleting(ctx, { groupId, authorId }, userId) {
  if (authorId !== userId) demand('organizer', await getStanding(ctx, groupId, userId));
}

/**
 * Deleted words leave the notifications that quote them. Their reports are settled only when an
 * organizer deletes someone else's words, so that no writer can erase a report.
 */
export async function clearTraces(tx, { groupId, authorId }, writingIds, deleterId) {
  await retract(tx, writingIds);
  if (authorId !== deleterId) await closeReports(tx, groupId, writingIds, deleterId);
  viewChanged(tx, 'reports', groupId);
}

/** Takes back the notifications that quote an author: one reader's, or without one everyone's. */
export async function retractWritings(tx, authorId, readerId) {
  const { writingIds } = await tx.db.one(sql`
    select array(
      select id::text from messages where sender_id = ${authorId}
      union all select id::text from posts where author_id = ${authorId}
      union all select id::text from comments where author_id = ${authorId}) as writing_ids`);
  await retract(tx, writingIds, readerId);
}
