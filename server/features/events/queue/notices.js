import { aboutEvent, lastSeen } from '../../notices/about.js';

const factsOfRemoval = (event, { reason, rsvp }) => ({
  reason,
  hasPaid: rsvp.priceCents > 0 && reason !== 'refunded',
  seen: lastSeen(event),
});

/** Turns a notice of the queue's rules into one for `notify`. */
export const describeNotice = (event, notice) => ({
  ...aboutEvent(event),
  userId: notice.rsvp.userId,
  kind: notice.kind,
  facts: notice.kind === 'rsvp_removed' ? factsOfRemoval(event, notice) : null,
});
