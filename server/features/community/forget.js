import { sql } from '#platform/sql.js';
import { retractWritings } from './writing.js';

/** For deleting an account. Its words stay, and lose their name with the emptied `users` row. */
export async function forgetPerson(tx, userId) {
  const { db } = tx;
  await retractWritings(tx, userId);
  await Promise.all([
    db.run(sql`
      update messages set image_url = null,
        deleted_at = case when body = '' then ${tx.clock.now()}::timestamptz end
      where sender_id = ${userId} and image_url is not null`),
    db.run(sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`),
    db.run(sql`update reports set note = '' where reporter_id = ${userId}`),
  ]);
}
