import { addMinutes, DAY } from '#core/time.js';
import { KINDS, kindOf } from '../notices/kinds/index.js';
import { whenAndWhere } from '../notices/kinds/phrases.js';
import { never } from '../notices/kinds/truths.js';
import { subjectsOf } from './subjects.js';

const MAILED_WITHIN = 3 * DAY;
const OUT_OF_REACH = 'This is no longer available to you.';

/** For a kind that a newer release stored while this one still runs. Only that one can mail it. */
const NEWER_KIND = {
  about: 'group',
  outdated: never,
  words: ({ group }) => ({ title: group.name, body: 'There is something new. Have a look.' }),
};

/** What stands in the inbox for a notice that has stopped being true. */
function outdatedWords({ item, payment, group }, reason, link) {
  return {
    title: (item ?? payment)?.title ?? group?.name ?? 'A group',
    body: item ? `${whenAndWhere(item)}. ${reason}` : reason,
    link,
  };
}

function whyOutdated({ about, outdated, outlastsGroup }, subjects, hasOwnWords) {
  if (!subjects[about]) return !hasOwnWords && OUT_OF_REACH;
  // A deleted group's items and payments have notices of their own, which still hold.
  const isGone = ['group', 'writing'].includes(about) && subjects.group?.isDeleted;
  return isGone && !outlastsGroup ? 'The group has been deleted.' : outdated(subjects);
}

function wordsOf(row, kind, subjects) {
  const hasOwnWords = row.title !== null;
  const reason = whyOutdated(kind, subjects, hasOwnWords);
  if (reason) return { ...outdatedWords(subjects, reason, row.link), isOutdated: true };
  const { title, body, link = row.link } = hasOwnWords ? row : kind.words(subjects);
  return { title, body, link, isOutdated: false };
}

/** A row of `WITH_SUBJECTS` as `{ notification, subjects }`, in words that are true at this moment. */
export function present(row, now) {
  const kind = KINDS[row.kind] ?? NEWER_KIND;
  const subjects = subjectsOf(row, now);
  const { id, groupId, eventId, readAt, createdAt } = row;
  const words = wordsOf(row, kind, subjects);
  const toggle = kind.toggle ?? null;
  return {
    notification: { id, kind: row.kind, toggle, ...words, groupId, eventId, readAt, createdAt },
    subjects,
  };
}

/** Nobody needs a mail about what is untrue, days old, or about a game that is over. */
export const isWorthMailing = ({ notification, subjects: { item, now } }) =>
  !notification.isOutdated &&
  notification.createdAt > addMinutes(now, -MAILED_WITHIN) &&
  !(kindOf(notification).about === 'item' && item?.isOver && !kindOf(notification).outlastsItem);
