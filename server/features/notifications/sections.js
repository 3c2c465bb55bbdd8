import { answerLabels, answerUrls } from '../notices/answerLinks.js';
import { kindOf } from '../notices/kinds/index.js';

/** A button that opens a path in the app. */
export const appLink = ({ config }, path, label) => ({
  label: label ?? (path.startsWith('/event/') ? 'Open the event' : 'Open'),
  url: config.publicUrl + path,
});

function isAnswerable({ notification, subjects: { item, spot, now } }) {
  const { isAnswerable, isPrompt } = kindOf(notification);
  const hasSomethingToSay = isPrompt || spot.status !== 'cancelled';
  return isAnswerable && item?.type === 'event' && item.startsAt > now && hasSomethingToSay;
}

function linksOf(ctx, notice, answerUrl) {
  const { link, eventId } = notice.notification;
  if (!isAnswerable(notice)) return { link: appLink(ctx, link) };
  const { status, clashesWith } = notice.subjects.spot;
  const answers = Object.entries(answerLabels(notice.subjects.spot)).map(([answer, label]) => ({
    label,
    url: answerUrl(eventId, answer),
  }));
  const clash = clashesWith ? [appLink(ctx, clashesWith.link, `Open ${clashesWith.title}`)] : [];
  if (status === 'pending_payment') {
    return { link: appLink(ctx, link, 'Pay in the app'), otherButtons: answers, smallLinks: clash };
  }
  const [main, ...otherButtons] = answers.length > 1 ? answers : [null, ...answers];
  return { link: main, otherButtons, smallLinks: [appLink(ctx, link), ...clash] };
}

/** The parts of a mail that tells one person these notices, each in the words of `textOf(notice)`. */
export async function mailParts(ctx, userId, notices, textOf) {
  const answerUrl = notices.some(isAnswerable) && (await answerUrls(ctx, userId));
  return {
    sections: notices.map((notice) => ({
      text: textOf(notice),
      ...linksOf(ctx, notice, answerUrl),
    })),
    footnote:
      answerUrl && 'These links answer for you without signing in, so keep them to yourself.',
  };
}
