// The parts of a notice that its sender supplies.

/** The fields that make a notification be about an event, and open it. */
export const aboutEvent = ({ id, groupId }) => ({ link: `/event/${id}`, eventId: id, groupId });

export const aboutGroup = (groupId) => ({ link: `/group/${groupId}`, groupId });

/** The fields that tell the payer of a payment, and open its receipt. */
export const aboutPayment = ({ id, userId, groupId, itemId }) => ({
  link: `/receipt/${id}`,
  paymentId: id,
  userId,
  groupId,
  itemId,
});

/** For `facts.seen`: the item as it is today, which is all that a reader who loses access is shown. */
export const lastSeen = ({ title, startsAt, timeZone, venueLabel }) => ({
  title,
  startsAt,
  timeZone,
  venueLabel,
});

const WHEN_AND_WHERE = ['startsAt', 'endsAt', 'venueLabel', 'venueLink', 'lat', 'lng'];

/** For `facts.was`: the earlier values of what changed in an item's time and venue, or null. */
export function movedFrom(before, after) {
  const changed = WHEN_AND_WHERE.filter((name) => before[name] !== after[name]);
  if (changed.length === 0) return null;
  return Object.fromEntries([...changed, 'timeZone'].map((name) => [name, before[name]]));
}
