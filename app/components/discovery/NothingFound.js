import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { activityOf } from '../../constants/activities';
import { DEFAULT_RADIUS_KM } from '../../hooks/discovery/useRadius';
import { useAction } from '../../hooks/useApi';
import { useConfig } from '../../hooks/useConfig';
import { api } from '../../services/api';
import { requireSignIn } from '../../services/links';
import { changeDiscover } from '../../stores/discover';
import { Button, Empty } from '../ui';
import { KINDS } from './kinds';

const WIDER_KM = [10, 25, 50, 100];

function PlantSamples({ params: { lat, lng, radiusKm } }) {
  const { t } = useTranslation('discovery');
  const plant = useAction(() => api.post('/demo/samples', { lat, lng }), {
    refreshes: Object.keys(KINDS).map((kind) => `/${kind}`),
    // They are spread over the town, and a narrow search could miss them.
    onSuccess: () =>
      radiusKm < DEFAULT_RADIUS_KM && changeDiscover({ radiusKm: DEFAULT_RADIUS_KM }),
  });
  return (
    <Button
      online
      small
      kind="warning"
      icon={Sprout}
      label={t('empty.plant')}
      busy={plant.isPending}
      onPress={plant.mutate}
    />
  );
}

/** Says what was looked for, and offers each way of finding more, the likeliest first. */
export function NothingFound({ tab, params }) {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { demo } = useConfig();
  const { q, activityType, radiusKm } = params;
  const widerKm = WIDER_KM.find((km) => km > radiusKm);
  const step = (name, changes) => ({
    label: t(`empty.${name}`),
    onPress: () => changeDiscover(changes),
  });

  const [first, ...others] = [
    q && step('clearSearch', { search: '' }),
    activityType && step('otherTypes', { activityType: null }),
    widerKm && step('widen', { radiusKm: widerKm }),
    tab === 'groups'
      ? {
          label: t('empty.start'),
          onPress: () => requireSignIn(() => navigation.navigate('CreateGroup')),
        }
      : !activityType && step('otherTypes', { tab: 'groups' }),
  ].filter(Boolean);

  const context = q ? 'named' : activityType && 'ofType';
  const activity = activityType && activityOf(activityType).label;
  return (
    <Empty
      icon={q ? SearchX : KINDS[tab].icon}
      title={t(`${tab}.none`)}
      body={t('empty.body', { context, q, activity, distance: radiusKm })}
      action={{ ...first, small: true }}
    >
      {others.map((action) => (
        <Button key={action.label} small kind="quiet" {...action} />
      ))}
      {demo && !q && !activityType && <PlantSamples params={params} />}
    </Empty>
  );
}
