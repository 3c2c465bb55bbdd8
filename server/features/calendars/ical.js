import { setImmediate } from 'node:timers/promises';
import { PRODUCT_NAME } from '#core/product.js';
import { addressOf, hasPlacedPin } from '#core/venues.js';
import { escapeText, fold, toDateTime } from './lines.js';

const TEXTS_AT_A_TIME = 100;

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

const ownLines = ({ itemId, link, startsAt, endsAt, revision, status }, publicUrl, stamp) => [
  ` ${fold(escapeText(publicUrl + link))}`,
  fold(`URL:${publicUrl}${link}`),
  `UID:${itemId}@activity-group-events`,
  `SEQUENCE:${revision * STATUSES.length + STATUSES.indexOf(status)}`,
  `DTSTAMP:${stamp}`,
  `DTSTART:${toDateTime(startsAt)}`,
  endsAt && `DTEND:${toDateTime(endsAt)}`,
  `STATUS:${status}`,
  'END:VEVENT',
];

/**
 * Each of `texts` is a title, description and venue, with the `dates` that have them. Times are in
 * UTC, which calendar programs show in their reader's zone.
 */
export async function writeCalendar({ config, clock }, name, texts) {
  const stamp = toDateTime(clock.now());
  const entries = [];
  for (const [n, text] of texts.entries()) {
    // Other people's requests get their turn in between.
    if (n % TEXTS_AT_A_TIME === 0) await setImmediate();
    const shared = toBytes(sharedLines(text));
    for (const date of text.dates) {
      const own = toBytes(ownLines(date, config.publicUrl, stamp));
      entries.push({ order: date.startsAt + date.itemId, parts: [shared, own] });
    }
  }
  entries.sort((a, b) => (a.order < b.order ? -1 : 1));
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
