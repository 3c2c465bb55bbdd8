import { setStringAsync } from 'expo-clipboard';
import { serverUrl } from '../config';
import { toast } from '../stores/overlays';
import { i18n } from '../locales/i18n';
import { hasShareSheet, openShareSheet } from './shareSheet';

export async function copyText(text, done = i18n.t('copied')) {
  if (await setStringAsync(text)) toast(done);
  else toast(i18n.t('errors.copy', { text }), { tone: 'danger' });
}

/** Offers a link to other apps, or copies it in a browser that cannot. */
export function shareLink({ title, path, url = serverUrl(path) }) {
  return hasShareSheet ? openShareSheet({ title, url }) : copyText(url, i18n.t('linkCopied'));
}
