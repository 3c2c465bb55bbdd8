const MOST_EVENTS_IN_A_ROW = 2;

const byDeadline = (a, b) => a.registrationDeadline.localeCompare(b.registrationDeadline);

/**
 * The feed, with the `listings` that I could still register for moved up among its events, those
 * that close soonest first. By its start alone, next month's cup would lie under every weekly game.
 */
export function withListingsRaised(feed, listings) {
  const waiting = listings
    .filter(({ myRegistration, spotsLeft }) => !myRegistration && spotsLeft !== 0)
    .sort(byDeadline);
  const rows = new Map();
  let eventsInARow = 0;
  function add(item) {
    if (rows.has(item.itemId)) return;
    rows.set(item.itemId, item);
    eventsInARow = item.itemType === 'event' ? eventsInARow + 1 : 0;
  }
  for (const item of feed) {
    const listing =
      eventsInARow >= MOST_EVENTS_IN_A_ROW && waiting.find(({ itemId }) => !rows.has(itemId));
    if (listing) add(listing);
    add(item);
  }
  return [...rows.values()];
}
