import { conflict, unauthorized } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';

export function demandProcessor({ processor }) {
  if (!processor) {
    throw conflict('selling_off', 'This server takes no card payments. Everything free works.');
  }
}

/** Throws unless the group of this standing can take money. */
export function demandSelling(ctx, { groupId, payoutAccountId }) {
  demandProcessor(ctx);
  if (!payoutAccountId) {
    throw conflict(
      'payout_required',
      'This group cannot take payments until its owner connects a payout account.',
      { groupId },
    );
  }
}

/** The buyer's standing. Their account may have been deleted while the request waited for a lock. */
export async function authorizeBuyer(ctx, groupId, userId) {
  const [standing, user] = await Promise.all([
    authorize(ctx, 'takePart', groupId, userId),
    ctx.db.one(sql`select deleted_at from users where id = ${userId}`),
  ]);
  if (user.deletedAt) throw unauthorized();
  return standing;
}
