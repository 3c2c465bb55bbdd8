import { settingsOf } from '#core/schemas/events.js';
import { addMinutes, WEEK } from '#core/time.js';
import { fromWallClock, toWallClock } from '#platform/timeZones.js';
import { distancesIn } from './schedule.js';

// A pattern is an event in a form that any week can share: its settings, its `timeZone`, its other
// times as distances, and as `startsAt` the wall-clock start that it would have in week 0.

/** Fields that mean nothing apart, so they pass to other dates, or stay a date's own, as one. */
const TOGETHER = [
  ['venueLabel', 'venueLink', 'lat', 'lng', 'timeZone'],
  ['priceCents', 'venueFeeCents'],
];

export const inFirstWeek = (wallClock, week) => addMinutes(wallClock, -week * WEEK);

export const startInWeek = ({ startsAt, timeZone }, week) =>
  fromWallClock(addMinutes(startsAt, week * WEEK), timeZone);

export const patternOf = (event) => ({
  ...settingsOf(event),
  ...distancesIn(event, event),
  timeZone: event.timeZone,
  startsAt: inFirstWeek(toWallClock(event.startsAt, event.timeZone), event.week),
});

/** The field's name, with those that go together with it. */
export const withCompanions = (name) => TOGETHER.find((names) => names.includes(name)) ?? [name];

/** Whether the date was given this field for itself. */
export const isOwn = ({ ownFields }, name) =>
  withCompanions(name).some((one) => ownFields.includes(one));
