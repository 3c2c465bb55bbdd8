const INT8 = 20;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

// Sessions run in UTC, so the text is "2027-03-10 19:00:00+00" with up to six decimals.
function parseInstant(text) {
  const end = text[19] === '.' ? `.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z` : '.000Z';
  return `${text.slice(0, 10)}T${text.slice(11, 19)}${end}`;
}

/** By type id: what both engines return the same way. */
export const PARSERS = { [INT8]: Number, [NUMERIC]: Number, [TIMESTAMPTZ]: parseInstant };
