import * as z from 'zod';
import { TOGGLES } from '#core/notificationKinds.js';
import { line } from '#core/schemas/fields.js';
import { sql, update } from '#platform/sql.js';

const toggles = Object.fromEntries(
  TOGGLES.map((toggle) => [toggle, z.boolean('Choose on or off.')]),
);

export const prefsChanges = z
  .object({ ...toggles, pushToken: line('a token', { min: 1, max: 500 }).nullable() })
  .partial();

export const prefsReply = z.object({
  userId: z.string(),
  ...toggles,
  pushToken: z.string().nullable().describe('The token of the device that asks'),
});

export async function getPrefs({ db }, { userId, tokenHash }) {
  const stored = await db.one(sql`
    select p.*, (select push_token from push_tokens where token_hash = ${tokenHash})
    from (values (${userId}::uuid)) me (id) left join notification_prefs p on p.user_id = me.id`);
  const switches = TOGGLES.map((toggle) => [toggle, stored[toggle] ?? true]);
  return { userId, ...Object.fromEntries(switches), pushToken: stored.pushToken };
}

export const setToggles = (ctx, userId, changes) =>
  ctx.transaction(async ({ db }) => {
    await db.run(sql`
      insert into notification_prefs (user_id) values (${userId}) on conflict do nothing`);
    await db.run(sql`${update('notification_prefs', TOGGLES, changes)} where user_id = ${userId}`);
  });

const setPushToken = ({ db }, tokenHash, pushToken) =>
  db.run(
    pushToken === null
      ? sql`delete from push_tokens where token_hash = ${tokenHash}`
      : sql`
        insert into push_tokens (token_hash, push_token)
        select token_hash, ${pushToken} from sessions where token_hash = ${tokenHash} for key share
        on conflict (token_hash) do update set push_token = excluded.push_token`,
  );

export async function changePrefs(ctx, session, { pushToken, ...changes }) {
  if (Object.keys(changes).length > 0) await setToggles(ctx, session.userId, changes);
  if (pushToken !== undefined) await setPushToken(ctx, session.tokenHash, pushToken);
  return getPrefs(ctx, session);
}
