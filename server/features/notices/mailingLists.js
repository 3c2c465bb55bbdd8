import { createHmac } from 'node:crypto';
import { sql } from '#platform/sql.js';

/** The list of the news digest. Any other list is a group's id: the mail of its organizers. */
export const NEWS_LIST = 'news';

export async function loadSigner({ db }) {
  const { secret } = await db.one(sql`select secret from installation`);
  return (userId, list) =>
    createHmac('sha256', secret).update(`unsubscribe ${userId} ${list}`).digest('base64url');
}

/** Resolves to `urlFor(userId)`: the address that takes the person off the list, without sign-in. */
export async function unsubscribeUrls(ctx, list) {
  const sign = await loadSigner(ctx);
  return (userId) => `${ctx.config.publicUrl}/unsubscribe/${userId}/${list}/${sign(userId, list)}`;
}

/** SQL over `memberships m`: whether the person takes mail from the group's organizers. */
export const TAKES_GROUP_MAIL = sql`not exists (
  select from group_mail_opt_outs o where o.user_id = m.user_id and o.group_id = m.group_id)`;
