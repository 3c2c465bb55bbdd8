import { sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { lockGroup } from '../groups/locks.js';
import { moveGroupQueues } from '../events/queue/release.js';
import { callProcessor } from '../ledger/processor.js';
import { demandProcessor } from '../ledger/selling.js';

/** `reference` names the group and who owned it, so a former owner's account never connects. */
export const attachPayoutAccount = (ctx, { reference, accountId }) =>
  ctx.transaction(async (tx) => {
    const [groupId, ownerId] = reference.split(':');
    await lockGroup(tx, groupId);
    const attached = await tx.db.run(sql`
      update groups set payout_account_id = ${accountId}
      where id = ${groupId} and owner_id = ${ownerId} and deleted_at is null`);
    if (!attached) return false;
    await moveGroupQueues(tx, groupId);
    tx.publish('groups', groupId);
    return true;
  });

/** Connects the owner's account, or gives the address at which the processor goes on with them. */
export async function connectPayoutAccount(ctx, { groupId, userId }) {
  const standing = await authorize(ctx, 'owner', groupId, userId);
  demandProcessor(ctx);
  if (standing.payoutAccountId) return { connected: true, onboardingUrl: null };

  const { email } = await ctx.db.one(sql`select email from users where id = ${userId}`);
  const reference = `${groupId}:${userId}`;
  const { accountId, onboardingUrl = null } = await callProcessor(ctx, 'connectAccount', {
    reference,
    name: standing.groupName,
    email,
    currency: standing.currency,
    returnUrl: `${ctx.config.publicUrl}/group/${groupId}/dashboard`,
  });
  const connected =
    Boolean(accountId) && (await attachPayoutAccount(ctx, { reference, accountId }));
  return { connected, onboardingUrl };
}
