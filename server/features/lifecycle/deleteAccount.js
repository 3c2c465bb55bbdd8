import { sql } from '#platform/sql.js';
import { forgetPerson } from '../community/forget.js';
import { refreshFirstGoing } from '../events/firstGoing.js';
import { lockPerson } from '../groups/locks.js';
import { leaveAllGroups } from './departure.js';
import { forgetNotifications, retract } from '../notices/retract.js';
import { forgetPictures } from '../uploads/store.js';
import { endAllSessions } from '../accounts/sessions.js';
import { getUser } from '../accounts/users.js';

async function emptyProfile({ db, clock }, { id, email }) {
  await db.run(sql`
    update users
    set email = null, photo_url = null, interests = '{}',
      home_lat = null, home_lng = null, home_label = null, deleted_at = ${clock.now()}
    where id = ${id}`);
  await db.run(sql`
    with codes as (delete from sign_in_codes where email = ${email}),
      proofs as (delete from provider_addresses where email = ${email}),
      unsent as (delete from outbox where recipient = ${email})
    delete from demo_mailbox where recipient = ${email}`);
}

/** Erases the person and frees their spots. Their payments and words stay, with no name on them. */
export function deleteAccount(ctx, userId) {
  return ctx.transaction(async (tx) => {
    await lockPerson(tx, userId);
    // The name goes first, so that the refund requests which leaving makes do not repeat it.
    await tx.db.run(sql`update users set display_name = '', folded_name = '' where id = ${userId}`);
    await retract(tx, [userId]);
    await leaveAllGroups(tx, userId);
    await tx.db.run(sql`
      update payments set refund_note = null where user_id = ${userId} and refund_note is not null`);
    await forgetPerson(tx, userId);
    await forgetPictures(tx, userId);
    await forgetNotifications(tx, userId);
    await emptyProfile(tx, await getUser(tx, userId));
    await refreshFirstGoing(tx, userId);
    await endAllSessions(tx, userId);
  });
}
