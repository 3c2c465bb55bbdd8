import { settingsOf } from '@activity-group-events/core/schemas/events.js';
import { DAY, HOUR, minutesBetween, WEEK } from '@activity-group-events/core/time.js';
import { serverNow } from '../../stores/clock';
import { changesOf } from '../../utils/changes';
import { wallClock } from '../../utils/dates';
import { readPrice, typedPrice } from '../../utils/money';
import { readCount } from '../../utils/numbers';
import { daysAhead, shiftWallClock, wallClockGap } from '../../utils/wallClock';

// In the form, times are wall-clock at the venue, and closing and refunds are minutes before the start.

const OPENS_AHEAD = [6 * DAY, 2 * DAY, DAY, HOUR];

/** The settings that are typed as a number, and may be left empty. */
const COUNTS = ['capacity', 'minimum'];

const eachCount = (values, convert) =>
  Object.fromEntries(COUNTS.map((name) => [name, convert(values[name])]));

function costOf({ priceCents, venueFeeCents }) {
  if (priceCents > 0) return 'card';
  return venueFeeCents > 0 ? 'venue' : 'free';
}

function typedSettings(fields, currency) {
  const settings = settingsOf(fields);
  return {
    ...settings,
    ...eachCount(settings, (count) => String(count ?? '')),
    cost: costOf(settings),
    priceCents: typedPrice(settings.priceCents, currency),
    venueFeeCents: typedPrice(settings.venueFeeCents, currency),
  };
}

export function blankValues({ activityTypes: [activityType], lat, lng, currency }) {
  const startsAt = daysAhead(7);
  return {
    ...typedSettings({ title: '', venueLabel: '', activityType, lat, lng }, currency),
    startsAt,
    endsAt: shiftWallClock(startsAt, 90),
    repeatWeeks: null,
    rsvpOpensAt: null,
    rsvpClosesAt: 0,
    refundUntil: DAY,
  };
}

export const valuesOf = (event) => ({
  ...typedSettings(event, event.currency),
  startsAt: wallClock(event.startsAt, event.utcOffsetMinutes),
  endsAt: wallClock(event.endsAt, event.endUtcOffsetMinutes),
  rsvpOpensAt: event.rsvpOpensAt && wallClock(event.rsvpOpensAt, event.opensUtcOffsetMinutes),
  rsvpClosesAt: minutesBetween(event.rsvpClosesAt, event.startsAt),
  refundUntil: minutesBetween(event.refundUntil, event.startsAt),
  note: '',
  scope: 'this',
});

/** An event's values for a new one, on the first later week that is still to come. */
export function copiedValues(event) {
  const { note: _note, scope: _scope, ...values } = valuesOf(event);
  const sinceStart = wallClockGap(values.startsAt, wallClock(serverNow(), event.utcOffsetMinutes));
  const weeks = Math.max(Math.floor(sinceStart / WEEK), 0) + 1;
  const later = (time) => time && shiftWallClock(time, weeks * WEEK);
  return {
    ...values,
    startsAt: later(values.startsAt),
    endsAt: later(values.endsAt),
    rsvpOpensAt: later(values.rsvpOpensAt),
    repeatWeeks: null,
  };
}

/** When RSVPs might open: six days ahead, or for a single date as long ahead as is still possible. */
export function suggestOpening({ startsAt, repeatWeeks }) {
  const openings = OPENS_AHEAD.map((minutes) => shiftWallClock(startsAt, -minutes));
  return openings.find((time) => repeatWeeks || time > wallClock(serverNow())) ?? openings.at(-1);
}

export function toEventInput(values, currency) {
  const { cost, startsAt } = values;
  // A cost that was chosen and left empty is a slip, not a wish for it to be free.
  const price = (text) => readPrice(text, currency) || NaN;
  return {
    ...values,
    ...eachCount(values, readCount),
    priceCents: cost === 'card' ? price(values.priceCents) : 0,
    venueFeeCents: cost === 'venue' ? price(values.venueFeeCents) : null,
    rsvpClosesAt: shiftWallClock(startsAt, -values.rsvpClosesAt),
    refundUntil: shiftWallClock(startsAt, -values.refundUntil),
  };
}

/** Only what was changed, so that a series' other dates keep whatever is their own. */
export function toEventChanges(values, initial, currency) {
  const [before, after] = [initial, values].map((each) => toEventInput(each, currency));
  return changesOf(before, after, {
    lat: ['lng'],
    lng: ['lat'],
    // Left out, the end would move with the start.
    startsAt: ['endsAt'],
  });
}
