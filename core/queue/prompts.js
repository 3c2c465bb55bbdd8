import { addMinutes, DAY, HOUR } from '../time.js';
import { windowRefusal } from './admission.js';

// A prompt is a notification that asks a member for an answer.

const ASK_LEAD = 48 * HOUR;

/** When a date that takes turns tells members to ask for a spot. Null without an opening. */
export const askTime = ({ rsvpOpensAt }) => rsvpOpensAt && addMinutes(rsvpOpensAt, -ASK_LEAD);

/** The kind of the last prompt whose time has come by then, or null. */
export function promptAt(event, time) {
  if (!event.rsvpOpensAt || event.rsvpOpensAt <= time) return 'rsvp_opened';
  return event.admission === 'turns' && askTime(event) <= time ? 'ask_now' : null;
}

/** Why members could not say yes to a prompt now, or nothing. */
export const promptRefusal = (event, now) =>
  event.admission === 'turns' ? windowRefusal(event, now, 'not_open') : windowRefusal(event, now);

/** When organizers may next prompt those with no answer. Null if that is already so. */
export function nextNudgeTime({ nudgedAt }, now) {
  const next = nudgedAt && addMinutes(nudgedAt, DAY);
  return next > now ? next : null;
}
