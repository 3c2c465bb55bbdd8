import { useRoute } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useApi';
import { useConfig } from '../../hooks/useConfig';
import { signInWithProvider, takeProviderAnswer } from '../../services/providerSignIn';
import { Button, FormError } from '../ui';

export function ProviderButton() {
  const { t } = useTranslation('account');
  const { params } = useRoute();
  const { provider } = useConfig();
  const { mutate: run, isPending, error } = useAction((step) => step(), { onError: null });

  useEffect(() => {
    const finish = takeProviderAnswer(params);
    if (finish) run(finish);
  }, [params, run]);

  if (!provider) return null;
  return (
    <>
      <Button
        online
        kind="quiet"
        icon={KeyRound}
        label={t('signIn.withProvider', provider)}
        busy={isPending}
        onPress={() => run(signInWithProvider)}
      />
      <FormError message={error?.message} />
    </>
  );
}
