import { unauthorized } from '#core/refusal.js';
import { profileChanges } from '#core/schemas/accounts.js';
import { foldText } from '#core/text.js';
import { sql, update } from '#platform/sql.js';
import { refreshFirstGoing } from '../events/firstGoing.js';
import { lockPerson } from '../groups/locks.js';
import { renameMember } from '../groups/members.js';

const PROFILE_FIELDS = [...Object.keys(profileChanges.shape), 'foldedName'];

export const changeProfile = (ctx, userId, changes) =>
  ctx.transaction(async (tx) => {
    await lockPerson(tx, userId);
    const foldedName = changes.displayName && foldText(changes.displayName);
    const user = await tx.db.one(sql`
      ${update('users', PROFILE_FIELDS, { ...changes, foldedName })}
      where id = ${userId} and deleted_at is null returning *`);
    if (!user) throw unauthorized();
    if ('displayName' in changes || 'photoUrl' in changes) await refreshFirstGoing(tx, userId);
    if ('displayName' in changes) await renameMember(tx, user);
    return user;
  });
