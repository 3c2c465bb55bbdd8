import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

const PHONES = { ios: /iPhone|iPad/, android: /Android/ };

/** A share link's page names the phone app, for each kind of phone that has one. */
function appScheme() {
  const phone = Object.keys(PHONES).find((name) => PHONES[name].test(navigator.userAgent));
  return document.querySelector(`meta[property="al:${phone}:url"]`)?.content.split(':')[0];
}

/** A chat app's own browser keeps links to itself, even where the phone app is installed. */
export function OpenInApp() {
  const { t } = useTranslation('groups');
  const scheme = appScheme();
  if (!scheme) return null;
  const open = () => window.location.assign(`${scheme}:/${window.location.pathname}`);
  return <IconButton icon={Smartphone} label={t('openInApp')} onPress={open} />;
}
