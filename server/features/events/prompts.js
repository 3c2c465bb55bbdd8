import { promptAt, promptRefusal } from '#core/queue/prompts.js';
import { sql } from '#platform/sql.js';
import { aboutEvent } from '../notices/about.js';
import { announce } from '../notices/notify.js';
import { HAS_ANSWERED, mayAnswer } from './queue/answers.js';

/** SQL over `rsvps r`: a prompt has nothing to ask, also of someone whom an organizer took off. */
export const NEEDS_NO_PROMPT = sql`(${HAS_ANSWERED} or r.end_reason = 'organizer')`;

/** SQL over `memberships m`: whom a prompt is for, before toggles and mutes. */
export const isPrompted = (event, actorId, now) => sql`${mayAnswer(event, now)}
  and (select ${NEEDS_NO_PROMPT} from rsvps r
    where r.event_id = ${event.id} and r.person_id = m.user_id) is not true
  and not exists (
    select from blocks where blocker_id = m.user_id and blocked_id = ${actorId} offset 0)`;

/** `actorId` is null for a prompt that the clock brings. */
export const prompt = (tx, event, kind, actorId) =>
  announce(tx, {
    ...aboutEvent(event),
    kind,
    actorId,
    except: [actorId ?? event.authorId],
    facts: kind === 'rsvp_opened' && event.capacity !== null ? { isPressing: true } : null,
  });

/** The asks took every spot, so its opening has nothing to offer those who did not ask. */
const isFilledByAsks = ({ admission, capacity, rsvpCount, askedCount }) =>
  admission === 'turns' && rsvpCount + askedCount >= capacity;

/**
 * Prompts for the soonest of a series' dates that has reached a prompt. Each is `{ before, after }`,
 * without `before` if it is new. A date that is posted open is news, and no prompt.
 */
export async function promptIfReached(tx, dates, actorId = null) {
  const now = tx.clock.now();
  const reached = dates.find(({ before, after }) => {
    const kind = promptAt(after, now);
    const earlier = before ? promptAt(before, before.handledUntil) : 'rsvp_opened';
    if (kind === 'rsvp_opened' && isFilledByAsks(after)) return false;
    return kind && kind !== earlier && !promptRefusal(after, now);
  });
  if (reached) await prompt(tx, reached.after, promptAt(reached.after, now), actorId);
}
