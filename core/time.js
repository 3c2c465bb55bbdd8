// An instant is a UTC ISO 8601 string with milliseconds, so two of them compare with < and >.

// In minutes, unless the name says otherwise.
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

export const MINUTE_MS = 60_000;
export const HOUR_MS = HOUR * MINUTE_MS;
export const DAY_MS = DAY * MINUTE_MS;

export const addMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

export const earliest = (...instants) => instants.reduce((a, b) => (b < a ? b : a));

export const latest = (...instants) => instants.reduce((a, b) => (b > a ? b : a));
