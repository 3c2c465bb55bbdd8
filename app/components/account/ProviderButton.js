import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useProviderSignIn } from '../../hooks/account/useSignIn';
import { useConfig } from '../../hooks/useConfig';
import { Button, FormError } from '../ui';

export function ProviderButton({ onUnproved }) {
  const { t } = useTranslation('account');
  const { provider } = useConfig();
  const { start, isPending, error } = useProviderSignIn(onUnproved);

  if (!provider) return null;
  return (
    <>
      <Button
        online
        kind="quiet"
        icon={KeyRound}
        label={t('signIn.withProvider', provider)}
        busy={isPending}
        onPress={start}
      />
      <FormError message={error?.message} />
    </>
  );
}
