import { conflict } from '#core/refusal.js';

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
