import { sql } from '#platform/sql.js';
import { refundItem } from '../ledger/ledger.js';
import { lastSeen } from '../notices/about.js';
import { BOOKINGS, dropClaims, REGISTRATIONS } from './claims.js';

async function dropEveryone(tx, kind, item, link) {
  await dropClaims(tx, kind, item, {
    reason: 'item_cancelled',
    notice: { link, facts: { seen: lastSeen(item) } },
  });
  if (!item.planId) await refundItem(tx, item.id);
}

export async function cancelListing(tx, listing, link = `/listing/${listing.id}`) {
  await tx.db.run(sql`
    update listings set status = 'cancelled', revision = revision + 1, updated_at = ${tx.clock.now()}
    where id = ${listing.id}`);
  await dropEveryone(tx, REGISTRATIONS, listing, link);
  tx.publish('groupItems', listing.groupId);
}

/** `slot` comes with its experience's title and time zone. */
export async function cancelSlot(tx, slot, link = `/experience/${slot.experienceId}`) {
  await tx.db.run(sql`
    update slots set cancelled_at = ${tx.clock.now()}, revision = revision + 1
    where id = ${slot.id}`);
  await dropEveryone(tx, BOOKINGS, slot, link);
}
