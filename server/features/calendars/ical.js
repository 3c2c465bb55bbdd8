import { setImmediate } from 'node:timers/promises';
import { PRODUCT_NAME } from '#core/product.js';
import { addressOf, hasPlacedPin } from '#core/venues.js';
import { escapeText, fold, joinFolded, toDateTime } from './lines.js';

const ENTRIES_AT_A_TIME = 100;

// SEQUENCE must rise with every change. Within one revision, a status moves on in this order.
const STATUSES = ['TENTATIVE', 'CONFIRMED', 'CANCELLED'];

// A calendar must have a component, so one without entries has this.
const UTC_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

const toBytes = (lines) => Buffer.from(`${lines.filter(Boolean).join('\r\n')}\r\n`);

/** `textLine(name, text)` that remembers its answers, since a series' dates share their texts. */
function createTextLines() {
  const written = new Map();
  return (name, text) => {
    const line = `${name}:${text}`;
    if (!written.has(line)) written.set(line, fold(escapeText(line)));
    return written.get(line);
  };
}

function linesOf(entry, { publicUrl, stamp, textLine }) {
  const { description, venueLink, status } = entry;
  const url = publicUrl + entry.link;
  const about = [description, venueLink && `Map: ${venueLink}`, `${entry.groupName}: `];
  return [
    'BEGIN:VEVENT',
    `UID:${entry.itemId}@activity-group-events`,
    `SEQUENCE:${entry.revision * STATUSES.length + STATUSES.indexOf(status)}`,
    `DTSTAMP:${stamp}`,
    `DTSTART:${toDateTime(entry.startsAt)}`,
    entry.endsAt && `DTEND:${toDateTime(entry.endsAt)}`,
    textLine('SUMMARY', entry.title),
    joinFolded(textLine('DESCRIPTION', about.filter(Boolean).join('\n\n')), fold(escapeText(url))),
    entry.venueLabel && textLine('LOCATION', addressOf(entry)),
    hasPlacedPin(entry) && `GEO:${entry.lat.toFixed(6)};${entry.lng.toFixed(6)}`,
    fold(`URL:${url}`),
    `STATUS:${status}`,
    'END:VEVENT',
  ];
}

/** Times are in UTC, which calendar programs show in their reader's zone. */
export async function writeCalendar({ config, clock }, name, entries) {
  const textLine = createTextLines();
  const shared = { publicUrl: config.publicUrl, stamp: toDateTime(clock.now()), textLine };
  const parts = [
    toBytes([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      `PRODID:-//${PRODUCT_NAME}//Calendar//EN`,
      textLine('NAME', name),
      textLine('X-WR-CALNAME', name),
      'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
      'X-PUBLISHED-TTL:PT1H',
      ...(entries.length === 0 ? UTC_ZONE : []),
    ]),
  ];
  for (let from = 0; from < entries.length; from += ENTRIES_AT_A_TIME) {
    // Other people's requests get their turn in between.
    await setImmediate();
    const some = entries.slice(from, from + ENTRIES_AT_A_TIME);
    parts.push(toBytes(some.flatMap((entry) => linesOf(entry, shared))));
  }
  return Buffer.concat([...parts, toBytes(['END:VCALENDAR'])]);
}
