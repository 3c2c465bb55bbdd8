const NUMBER = String.raw`-?\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′]\s*(?:(${NUMBER})\s*(?:"|″|′′|''))?)?)?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`^\(?\s*${ANGLE}\s*(?:[,;/]\s*|\s)${ANGLE}\s*\)?$`, 'i');

// In order of trust: a Google link has both the place's position and the view's centre.
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|ll|query|coordinate)=|@|geo:)(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
];

const toNumber = (text = '0') => Number(text.replace(',', '.'));

function toDegrees([degrees, minutes, seconds, side = '']) {
  const size = Math.abs(toNumber(degrees)) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(side) ? -size : size;
}

function readPair(text) {
  const linked = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (linked) return [Number(linked[1]), Number(linked[2])];
  const parts = PAIR.exec(text)?.slice(1);
  // "51,5" is one number with a decimal comma, not two.
  if (!parts || /^-?\d+,\d+$/.test(text)) return [];
  const pair = [toDegrees(parts.slice(0, 4)), toDegrees(parts.slice(4))];
  return /[EW]/i.test(parts[3] ?? '') ? pair.reverse() : pair;
}

/** The `{ lat, lng }` in pasted coordinates or a map's link, or null. */
export function parseCoordinates(pasted) {
  const [lat, lng] = readPair(pasted.replace(/[−–]/g, '-').trim());
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
