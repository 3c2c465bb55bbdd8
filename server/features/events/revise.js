import { badInput, demandFuture, Refusal } from '#core/refusal.js';
import { SETTING_NAMES, settingsOf } from '#core/schemas/events.js';
import { describeTime, timeZoneAt, toInstant, toWallClock } from '#platform/timeZones.js';
import { checkSettings } from './fields.js';
import { inFirstWeek, isOwn, patternOf, startInWeek, withCompanions } from './pattern.js';
import { distancesIn, instantsIn, layOut, TIME_FIELDS } from './schedule.js';

const only = (record, keep) =>
  Object.fromEntries(Object.entries(record).filter(([name, value]) => keep(name, value)));

const hasOpened = ({ rsvpOpensAt }, now) => rsvpOpensAt !== null && rsvpOpensAt <= now;

/** A zone that was the venue's own follows the venue; one that was chosen stays. */
function zoneAfter(event, { timeZone, lat, lng }) {
  if (timeZone) return timeZone;
  if (lat == null || lng == null) return event.timeZone;
  const wasTheVenues = event.lat === null || timeZoneAt(event.lat, event.lng) === event.timeZone;
  return wasTheVenues ? timeZoneAt(lat, lng) : event.timeZone;
}

/** When the pin takes an event to another zone, 19:00 stays 19:00 at the venue. */
function startAfter(event, changes, timeZone, now) {
  if (changes.startsAt) return toInstant(changes.startsAt, timeZone);
  const stays = timeZone === event.timeZone || changes.timeZone || event.startsAt <= now;
  return stays ? event.startsAt : startInWeek({ ...patternOf(event), timeZone }, event.week);
}

/** The part of a pattern that the changes ask for. A time that only follows the start is no change. */
function patternAsked(chosen, changes, start, now) {
  const before = patternOf(chosen);
  const times = {
    ...distancesIn(changes, start),
    startsAt: inFirstWeek(toWallClock(start.startsAt, start.timeZone), chosen.week),
  };
  const { rsvpOpensAt } = instantsIn(changes, start.timeZone);
  if (hasOpened(chosen, now) && rsvpOpensAt === chosen.rsvpOpensAt) delete times.rsvpOpensAt;
  const changed = {
    ...only(changes, (name, value) => SETTING_NAMES.includes(name) && value !== undefined),
    ...only({ ...times, timeZone: start.timeZone }, (name, value) => value !== before[name]),
  };
  const names = Object.keys(changed).flatMap(withCompanions);
  return only({ ...before, ...changed }, (name) => names.includes(name));
}

/** The event with the `asked` part of a pattern, and `startsAt` and `fixed` times if they are known. */
function revise(event, asked, now, { startsAt, fixed } = {}) {
  const pattern = { ...patternOf(event), ...asked };
  const { timeZone } = pattern;
  const moves = 'startsAt' in asked || timeZone !== event.timeZone;
  startsAt ??= moves ? startInWeek(pattern, event.week) : event.startsAt;
  if (startsAt !== event.startsAt) demandFuture('startsAt', startsAt, now);
  checkSettings(pattern);

  // RSVPs that have opened stay open when the start moves.
  const stays = (name) =>
    startsAt === event.startsAt || (name === 'rsvpOpensAt' && hasOpened(event, now));
  const kept = only(event, (name) => TIME_FIELDS.includes(name) && !(name in asked) && stays(name));
  // A milestone that an edit moves into the past is dropped; one that is already due is kept.
  const handledUntil = event.dueAt > now ? now : event.handledUntil;
  return {
    ...event,
    ...settingsOf(pattern),
    ...layOut({
      startsAt,
      timeZone,
      distances: pattern,
      fixed: { ...kept, ...fixed },
      handledUntil,
    }),
    ...(event.status === 'cancelled' && { dueAt: null }),
    updatedAt: now,
  };
}

function reviseLater(date, asked, now) {
  const own = patternOf(date);
  const kept = Object.keys(asked).filter((name) => isOwn(date, name) && own[name] !== asked[name]);
  const shared = only(asked, (name) => !kept.includes(name));
  try {
    return { before: date, after: revise(date, shared, now), kept };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [[field, fault]] = Object.entries(error.details.fields);
    throw badInput({ [field]: `On ${describeTime(date.startsAt, date.timeZone)}: ${fault}` });
  }
}

/** A field becomes a date's own when it is changed for that date alone, away from the series'. */
function ownFieldsAfter(chosen, asked, series, scope) {
  const others = chosen.ownFields.filter((name) => !(name in asked));
  if (!series || scope === 'following') return others;
  const before = patternOf(chosen);
  const becomesOwn = (name, value) =>
    value !== series.pattern[name] && (value !== before[name] || chosen.ownFields.includes(name));
  return [...others, ...Object.keys(only(asked, becomesOwn))];
}

/**
 * What the changes, asked of the `chosen` date, do to it and to its series' `later` dates. Each edit
 * is `{ before, after, kept }`, where `kept` names the date's own fields that were left alone.
 * `pattern` is the series' new one, if that changes too. Nothing is stored.
 */
export function planRevision({ chosen, later, series, scope, changes, now }) {
  const timeZone = zoneAfter(chosen, changes);
  const startsAt = startAfter(chosen, changes, timeZone, now);
  const asked = patternAsked(chosen, changes, { startsAt, timeZone }, now);
  const after = {
    ...revise(chosen, asked, now, { startsAt, fixed: instantsIn(changes, timeZone) }),
    ownFields: ownFieldsAfter(chosen, asked, series, scope),
  };
  const edits = [
    { before: chosen, after, kept: [] },
    ...later.map((date) => reviseLater(date, asked, now)),
  ];
  const pattern = series && scope === 'following' ? { ...series.pattern, ...asked } : null;
  if (pattern) checkSettings(pattern);
  return { edits, pattern };
}
