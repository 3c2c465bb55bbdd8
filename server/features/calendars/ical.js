import { setImmediate } from 'node:timers/promises';
import { PRODUCT_NAME } from '#core/product.js';
import { addressOf, hasPlacedPin } from '#core/venues.js';
import { escapeText, fold, toDateTime } from './lines.js';

const ENTRIES_AT_A_TIME = 25;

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

const textLine = (name, text) => fold(`${name}:${escapeText(text)}`);

/** The lines that a text's dates share. Each date continues the last one with its own address. */
function sharedLines(text) {
  const { description, venueLink, lat, lng } = text;
  const about = [description, venueLink && `Map: ${venueLink}`, `${text.groupName}: `];
  return [
    'BEGIN:VEVENT',
    textLine('SUMMARY', text.title),
    text.venueLabel && textLine('LOCATION', addressOf(text)),
    hasPlacedPin(text) && `GEO:${lat.toFixed(6)};${lng.toFixed(6)}`,
    textLine('DESCRIPTION', about.filter(Boolean).join('\n\n')),
  ];
}

/** A date's `link` is one of our paths, which needs no escaping. */
function ownLines(date, { publicUrl, escapedUrl, stamp }) {
  const [start, itemId, link, revision, status, end] = date.split(' ');
  return [
    ` ${fold(escapedUrl + link)}`,
    fold(`URL:${publicUrl}${link}`),
    `UID:${itemId}@activity-group-events`,
    `SEQUENCE:${revision * STATUSES.length + STATUSES.indexOf(status)}`,
    `DTSTAMP:${stamp}`,
    `DTSTART:${start}`,
    end && `DTEND:${end}`,
    `STATUS:${status}`,
    'END:VEVENT',
  ];
}

/**
 * Each of `texts` is a title, description and venue, with the `dates` that have them. Times are in
 * UTC, which calendar programs show in their reader's zone.
 */
export async function writeCalendar({ config: { publicUrl }, clock }, name, texts) {
  const common = { publicUrl, escapedUrl: escapeText(publicUrl), stamp: toDateTime(clock.now()) };
  const entries = [];
  for (const text of texts) {
    const shared = toBytes(sharedLines(text));
    for (const date of text.dates.split(',')) {
      // Other people's requests get their turn in between.
      if (entries.length % ENTRIES_AT_A_TIME === 0) await setImmediate();
      entries.push({ date, parts: [shared, toBytes(ownLines(date, common))] });
    }
  }
  entries.sort((a, b) => (a.date < b.date ? -1 : 1));
  const head = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:-//${PRODUCT_NAME}//Calendar//EN`,
    textLine('NAME', name),
    textLine('X-WR-CALNAME', name),
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    ...(entries.length === 0 ? UTC_ZONE : []),
  ];
  return Buffer.concat([
    toBytes(head),
    ...entries.flatMap(({ parts }) => parts),
    toBytes(['END:VCALENDAR']),
  ]);
}
