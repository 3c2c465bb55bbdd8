import { aboutEvent, lastSeen } from '../../notices/about.js';

const factsOfRemoval = (event, { reason, rsvp }) => ({
  reason,
  hasPaid: rsvp.priceCents > 0 && !['refunded', 'no_show'].includes(reason),
  seen: lastSeen(event),
});

const FACTS = {
  rsvp_removed: factsOfRemoval,
  turn_result: ({ admission, seriesId }, { rsvp }) => ({
    status: rsvp.status,
    takesTurns: admission === 'turns' && seriesId !== null,
  }),
};

/** Turns a notice of the queue's rules into one for `notify`. */
export const describeNotice = (event, notice) => ({
  ...aboutEvent(event),
  userId: notice.rsvp.userId,
  kind: notice.kind,
  facts: FACTS[notice.kind]?.(event, notice) ?? null,
});
