import ical from 'ical-generator';
import { PRODUCT_NAME } from '#core/product.js';

const REFRESH_SECONDS = 3600;

// A change of status must raise SEQUENCE too, and a status only moves on in this order.
const STATUSES = ['TENTATIVE', 'CONFIRMED', 'CANCELLED'];

// iCalendar has no way to write these.
const plain = (text) => text.replace(/(?![\t\r\n])\p{Cc}/gu, '');

function toEvent({ config, clock }, entry) {
  const { itemId, title, description, groupName, venueLabel, lat, lng, status } = entry;
  const url = config.publicUrl + entry.link;
  const geo = lat === null ? undefined : { lat, lon: lng };
  return {
    id: `${itemId}@activity-group-events`,
    sequence: entry.revision + STATUSES.indexOf(status),
    stamp: clock.now(),
    start: entry.startsAt,
    end: entry.endsAt,
    summary: plain(title),
    description: plain([description, `${groupName}: ${url}`].filter(Boolean).join('\n\n')),
    location: venueLabel ? { title: plain(venueLabel), geo } : null,
    url,
    status,
  };
}

/** Times are in UTC, which calendar programs show in their reader's zone. */
export function sendCalendar(ctx, reply, { name, entries }) {
  const calendar = ical({
    name: plain(name),
    prodId: { company: PRODUCT_NAME, product: 'Calendar' },
    ttl: REFRESH_SECONDS,
    events: entries.map((entry) => toEvent(ctx, entry)),
  });
  return reply
    .type('text/calendar; charset=utf-8')
    .header('cache-control', 'private, no-cache')
    .send(`${calendar}\r\n`);
}
