import { setStringAsync } from 'expo-clipboard';
import { serverUrl } from '../config';
import { toast } from '../stores/overlays';
import { i18n } from '../locales/i18n';
import { formatDateAndTime } from '../utils/dates';
import { hasShareSheet, openShareSheet } from './shareSheet';

export async function copyText(text, done = i18n.t('copied')) {
  if (await setStringAsync(text)) toast(done);
  else toast(i18n.t('errors.copy', { text }), { tone: 'danger' });
}

function describeSpots({ spotsLeft, status }) {
  if (spotsLeft == null || !['scheduled', 'open'].includes(status)) return null;
  return i18n.t(spotsLeft > 0 ? 'events:spots.left' : 'events:spots.full', { count: spotsLeft });
}

/** Offers a link to other apps, or copies it in a browser that cannot. */
export function shareLink({ title, text = title, path, url = serverUrl(path) }) {
  if (hasShareSheet) return openShareSheet({ title, text, url });
  return copyText(`${text}\n${url}`, i18n.t('linkCopied'));
}

/** Shares an 'event', 'listing' or 'experience' with its time and spots left, where it has them. */
export function shareItem(kind, item) {
  const hasTime = item.startsAt && item.kind !== 'membership';
  const facts = [hasTime && formatDateAndTime(item), describeSpots(item)].filter(Boolean);
  const text = [item.title, facts.join(' · ')].filter(Boolean).join('\n');
  return shareLink({ title: item.title, text, path: `/${kind}/${item.id}` });
}
