import { profileChanges } from '@activity-group-events/core/schemas/accounts.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '../../components/account/NameField';
import {
  ActivityPicker,
  confirm,
  Header,
  Loaded,
  PlacePicker,
  RadiusPicker,
  Screen,
  StepForm,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useMeQuery } from '../../hooks/useSession';
import { i18n } from '../../locales/i18n';
import { continueEntry } from '../../services/links';
import { homeOf, saveProfile, toProfileChanges } from '../../services/profile';
import { signOut } from '../../services/session';
import { useDiscoverStore } from '../../stores/discover';

async function giveUp() {
  if (await confirm(i18n.t('account:onboarding.giveUp', { returnObjects: true }))) signOut();
}

function Questions({ me }) {
  const { t } = useTranslation('account');
  const { displayName, interests, radiusKm } = me;
  const browsedPlace = useDiscoverStore((state) => state.chosenPlace);
  const form = useForm({
    schema: profileChanges,
    initial: { displayName, interests, radiusKm, home: homeOf(me) ?? browsedPlace },
    toInput: toProfileChanges,
    async onSubmit(changes) {
      await saveProfile(changes);
      await continueEntry();
    },
  });

  const step = (name, fields, content) => ({
    ...t(`onboarding.${name}`, { returnObjects: true }),
    fields,
    content,
  });
  const steps = [
    step('name', ['displayName'], (next) => <NameField form={form} onSubmitEditing={next} />),
    step('interests', ['interests'], <ActivityPicker {...form.field('interests')} />),
    step(
      'home',
      [],
      <>
        <PlacePicker {...form.field('home')} />
        <RadiusPicker {...form.field('radiusKm')} />
      </>,
    ),
  ];
  const submitLabel = t(form.values.home ? 'onboarding.finish' : 'onboarding.skip');

  return (
    <StepForm
      title={t('onboarding.title')}
      form={form}
      steps={steps}
      submitLabel={submitLabel}
      onClose={giveUp}
    />
  );
}

export function OnboardingScreen() {
  const me = useMeQuery();
  // A visitor who opens this address signs in first, and a finished person is passed on.
  useEffect(() => void continueEntry(), []);
  if (me.data) return <Questions me={me.data} />;
  return (
    <Screen header={<Header close onBack={giveUp} />}>
      <Loaded query={me} />
    </Screen>
  );
}
