import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '../../hooks/useSession';
import { enterAndReturn } from '../../services/links';
import { IconButton } from './Button';

/** For a header: a visitor's way to sign in that does nothing else. */
export function SignInButton() {
  const { t } = useTranslation();
  if (useSignedIn()) return null;
  return <IconButton icon={LogIn} label={t('signIn')} onPress={enterAndReturn} />;
}
