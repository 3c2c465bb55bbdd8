import { describeTime } from '#platform/timeZones.js';

export const startOf = ({ startsAt, timeZone }) => describeTime(startsAt, timeZone);

export const whenAndWhere = (item) => [startOf(item), item.venueLabel].filter(Boolean).join(' at ');

export const sentences = (...parts) => parts.filter(Boolean).join(' ');

// A refund's own receipt is never mailed, so the notice that causes it says so.
export const andRefund = (hasPaid) => hasPaid && 'Anything you paid is refunded in full.';

export const andClash = ({ clashesWith }) =>
  clashesWith && `It overlaps ${clashesWith.title}, which you are also going to.`;

export const withNote = (text, note) => (note ? `${text}\nFrom the organizer: ${note}` : text);

/** For a change to several dates, of which the notice names one. */
export function andOtherDates({ earlierDates, laterDates }) {
  const dates = (count, which) =>
    count > 0 && `${count} ${which} ${count === 1 ? 'date' : 'dates'}`;
  const others = [dates(earlierDates, 'earlier'), dates(laterDates, 'later')].filter(Boolean);
  return others.length > 0 && `The same goes for ${others.join(' and ')}.`;
}

/** An item's time or venue beside what it `was` (see `movedFrom`), or '' if they are the same. */
export function describeMove(was, item) {
  const before = { ...item, ...was };
  const differs = (name) => before[name] !== item[name];
  const endOf = ({ endsAt, timeZone }) => describeTime(endsAt, timeZone);
  const lines = [];
  if (differs('startsAt')) lines.push(`Now ${startOf(item)}. It was ${startOf(before)}.`);
  else if (differs('endsAt')) lines.push(`Now ends ${endOf(item)}. It was ${endOf(before)}.`);
  if (differs('venueLabel')) {
    if (item.venueLabel) lines.push(`Now at ${item.venueLabel}.`);
    if (before.venueLabel) lines.push(`It was at ${before.venueLabel}.`);
  } else if (['venueLink', 'lat', 'lng'].some(differs)) {
    lines.push('The venue has a new position on the map.');
  }
  return lines.join(' ');
}
