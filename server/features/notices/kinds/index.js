import { dateKinds } from './dates.js';
import { eventKinds } from './events.js';
import { groupKinds } from './groups.js';
import { marketKinds } from './market.js';
import { promptKinds } from './prompts.js';
import { turnKinds } from './turns.js';

/**
 * Every kind of notification. An entry has:
 *
 * - `about`: the subject that its words need: 'item', 'payment', 'writing' or 'group'.
 * - `mail`: 'urgent' (ahead of other mail), 'own', 'digest' or 'none'.
 * - `toggle`: the setting that silences it. Without one it is always sent.
 * - `mutable`: whether muting the group silences it.
 * - `replaces`: the kinds whose unread notices with the same link it takes the place of.
 * - `allowance`: `{ perDay }`, the most that one group mails one person. Kinds may share one object.
 * - `groupMail`: whether its mail obeys, and offers, unsubscribing from the group's organizers.
 * - `isPrompt`: whether it asks members for an answer. Its mail obeys the `digest` toggle.
 * - `isAnswerable`: whether its mail carries the links that answer its date.
 * - `outlastsItem`: whether it is mailed also once its item is over.
 * - `outlastsGroup`: whether it stays true once its group is deleted.
 * - `onceADay`: whether a repeat within a day, with the same link and actor, goes unmailed.
 * - `differsBy`: the fact that must be the same too, for it to count as such a repeat.
 * - `outdated(subjects)`: once it has stopped being true, a sentence that says why.
 * - `words(subjects)`: its `{ title, body }` while it is true, and a `link` if that has moved.
 *
 * notifications/subjects.js says what the subjects hold.
 */
export const KINDS = {
  ...eventKinds,
  ...promptKinds,
  ...turnKinds,
  ...dateKinds,
  ...marketKinds,
  ...groupKinds,
};

export function kindOf({ kind }) {
  if (!Object.hasOwn(KINDS, kind)) throw new Error(`Unknown kind of notification: ${kind}`);
  return KINDS[kind];
}

/** The names of the kinds whose entries pass the test. */
export const kindsWhere = (test) => Object.keys(KINDS).filter((kind) => test(KINDS[kind]));
