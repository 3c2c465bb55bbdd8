export const DAYS = ['today', 'tomorrow', 'weekend'];

/** The instants `from` and `until` which one of `DAYS` lasts, in the device's time zone. */
export function spanOfDay(day, now) {
  const today = new Date(now);
  const midnightIn = (days) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + days).toISOString();
  // On a Sunday, this weekend is the one that ends tonight.
  const toSunday = (7 - today.getDay()) % 7;
  const [first, last] = { today: [0, 0], tomorrow: [1, 1], weekend: [toSunday - 1, toSunday] }[day];
  return { from: midnightIn(first), until: midnightIn(last + 1) };
}
