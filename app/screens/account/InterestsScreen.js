import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityPicker, PlacePicker, RadiusPicker, StepForm } from '../../components/ui';
import { noteInterestsAsked } from '../../hooks/account/useInterestsPrompt';
import { useProfileForm } from '../../hooks/account/useProfile';
import { useMe } from '../../hooks/useSession';
import { homeOf } from '../../services/profile';
import { useDiscoverStore } from '../../stores/discover';

/** What Discover needs to know, asked when it is first opened. */
export function InterestsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const me = useMe();
  const browsedPlace = useDiscoverStore((state) => state.chosenPlace);
  const toDiscover = () => navigation.popTo('Tabs', { screen: 'Discover' });
  const form = useProfileForm(
    { interests: me.interests, radiusKm: me.radiusKm, home: homeOf(me) ?? browsedPlace },
    toDiscover,
  );
  useEffect(() => noteInterestsAsked(me.id), [me.id]);

  const step = (name, fields, content) => ({
    ...t(`onboarding.${name}`, { returnObjects: true }),
    fields,
    content,
  });
  const steps = [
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

  return (
    <StepForm
      title={t('onboarding.discover')}
      form={form}
      steps={steps}
      submitLabel={t(form.values.home ? 'onboarding.finish' : 'onboarding.skip')}
      onClose={toDiscover}
    />
  );
}
