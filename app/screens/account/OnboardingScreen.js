import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '../../components/account/NameField';
import { Button, confirm, FormError, Header, Loaded, Question, Screen } from '../../components/ui';
import { useProfileForm } from '../../hooks/account/useProfile';
import { useBackStep } from '../../hooks/useBackStep';
import { useMeQuery, useSignedIn } from '../../hooks/useSession';
import { continueEntry } from '../../services/links';
import { signOut } from '../../services/session';

function NameForm({ me }) {
  const { t } = useTranslation('account');
  const form = useProfileForm({ displayName: me.displayName }, continueEntry);
  return (
    <>
      <Question {...t('onboarding.name', { returnObjects: true })} />
      <NameField form={form} enterKeyHint="go" onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button online label={t('onboarding.continue')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** The one thing that a new person is asked before they can act. */
export function OnboardingScreen() {
  const { t } = useTranslation('account');
  const query = useMeQuery();
  const hasName = useSignedIn();
  // A visitor who opens this address signs in first, and whoever proves to have a name is passed on.
  useEffect(() => void continueEntry(), [hasName]);

  async function giveUp() {
    if (await confirm(t('onboarding.giveUp', { returnObjects: true }))) signOut();
  }
  useBackStep(giveUp);

  return (
    <Screen header={<Header close title={t('onboarding.title')} onBack={giveUp} />}>
      <Loaded query={query}>{(me) => <NameForm me={me} />}</Loaded>
    </Screen>
  );
}
