import { sql } from '#platform/sql.js';
import { loadSigner } from './signer.js';

/** The list of the news digest. Any other list is a group's id: the mail of its organizers. */
export const NEWS_LIST = 'news';

export async function loadListSigner(ctx) {
  const sign = await loadSigner(ctx, 'unsubscribe');
  return (userId, list) => sign(`${userId} ${list}`).toString('base64url');
}

/** Resolves to `urlFor(userId)`: the address that takes the person off the list, without sign-in. */
export async function unsubscribeUrls(ctx, list) {
  const sign = await loadListSigner(ctx);
  return (userId) => `${ctx.config.publicUrl}/unsubscribe/${userId}/${list}/${sign(userId, list)}`;
}

/** SQL over `memberships m`: whether the person takes mail from the group's organizers. */
export const TAKES_GROUP_MAIL = sql`not exists (
  select from group_mail_opt_outs o where o.user_id = m.user_id and o.group_id = m.group_id)`;
