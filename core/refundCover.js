/**
 * Which open refund requests of a full event the later payments make up for: oldest first, up to
 * the first that they do not cover. Each payment's money counts once.
 *
 * `payments` are the event's unrefunded ones in the order paid: `{ id, totalCents, spentCents,
 * paidAt, requestedAt }`, where `spentCents` has already covered a request and `requestedAt` is
 * null without an open request. `spent` has the new `spentCents` of each payment drawn on.
 */
export function coverRequests(payments) {
  const requests = payments
    .filter(({ requestedAt }) => requestedAt)
    .sort((a, b) => Date.parse(a.requestedAt) - Date.parse(b.requestedAt));
  const covered = [];
  const spent = new Map();
  const spentOf = ({ id, spentCents }) => spent.get(id) ?? spentCents;

  for (const request of requests) {
    const later = payments.filter(
      ({ id, paidAt }) => paidAt >= request.requestedAt && ![request.id, ...covered].includes(id),
    );
    const available = later.reduce(
      (sum, payment) => sum + payment.totalCents - spentOf(payment),
      0,
    );
    if (available < request.totalCents) break;

    let owed = request.totalCents;
    for (const payment of later) {
      const share = Math.min(owed, payment.totalCents - spentOf(payment));
      if (share > 0) spent.set(payment.id, spentOf(payment) + share);
      owed -= share;
    }
    covered.push(request.id);
  }
  return { covered, spent };
}

/** Whether new payments could yet settle a request: only an event that can fill again has them. */
export const canBeCovered = ({ capacity, startsAt }, now) => capacity !== null && now < startsAt;
