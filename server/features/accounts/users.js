import * as z from 'zod';
import { forbidden } from '#core/refusal.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { createSession } from './sessions.js';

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

/** Signs in whoever has proved that the address is theirs, making the account if it is new. */
export async function signInByEmail(ctx, email) {
  const user = await ctx.db.one(sql`
    insert into users (email, created_at) values (${email}, ${ctx.clock.now()})
    on conflict (email) do update set email = excluded.email returning *`);
  if (user.suspendedAt) throw forbidden('suspended', 'This account has been suspended.');
  return { token: await createSession(ctx, user.id), user };
}
