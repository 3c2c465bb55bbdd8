import * as z from 'zod';
import { forbidden, unauthorized } from '#core/refusal.js';
import { profileChanges } from '#core/schemas/accounts.js';
import { foldText } from '#core/text.js';
import { instant } from '#platform/http/schemas.js';
import { sql, update } from '#platform/sql.js';
import { refreshFaces } from '../events/faces.js';
import { lockPerson } from '../groups/access.js';
import { renameMember } from '../groups/members.js';
import { createSession } from './sessions.js';

const PROFILE_FIELDS = [...Object.keys(profileChanges.shape), 'foldedName'];

export const userReply = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  interests: z.array(z.string()),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string().nullable(),
  radiusKm: z.int(),
  createdAt: instant,
});

export const getUser = ({ db }, userId) => db.one(sql`select * from users where id = ${userId}`);

export const changeProfile = (ctx, userId, changes) =>
  ctx.transaction(async (tx) => {
    await lockPerson(tx, userId);
    const foldedName = changes.displayName && foldText(changes.displayName);
    const user = await tx.db.one(sql`
      ${update('users', PROFILE_FIELDS, { ...changes, foldedName })}
      where id = ${userId} and deleted_at is null returning *`);
    if (!user) throw unauthorized();
    if ('displayName' in changes || 'photoUrl' in changes) await refreshFaces(tx, userId);
    if ('displayName' in changes) await renameMember(tx, user);
    return user;
  });

/** Signs in whoever has proved that the address is theirs, making the account if it is new. */
export async function signInByEmail(ctx, email) {
  const user = await ctx.db.one(sql`
    insert into users (email, created_at) values (${email}, ${ctx.clock.now()})
    on conflict (email) do update set email = excluded.email returning *`);
  if (user.suspendedAt) throw forbidden('suspended', 'This account has been suspended.');
  return { token: await createSession(ctx, user.id), user };
}
