// The content lines of RFC 5545. They are written here because ical-generator takes seconds to fold
// a big calendar's lines.

// A line holds 75 bytes, and one that continues another starts with a space.
const ROOM = 74;
const FOLD = '\r\n ';

const ESCAPES = { '\\': '\\\\', ';': '\\;', ',': '\\,', '\t': '\t' };

/** Text as a value. Other control characters cannot be written, so they are left out. */
export const escapeText = (text) =>
  text.replace(/\r\n|[\\;,\p{Cc}]/gu, (found) =>
    /[\r\n]/.test(found) ? '\\n' : (ESCAPES[found] ?? ''),
  );

const continuesCharacter = (byte) => (byte & 0xc0) === 0x80;

export function fold(line) {
  if (Buffer.byteLength(line) <= ROOM) return line;
  const bytes = Buffer.from(line);
  const parts = [];
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + ROOM;
    while (continuesCharacter(bytes[end])) end--;
    parts.push(bytes.toString('utf8', start, end));
  }
  return parts.join(FOLD);
}

/** An ISO time in UTC as 20270310T190000Z. */
export const toDateTime = (instant) => `${instant.slice(0, 19).replace(/[-:]/g, '')}Z`;
