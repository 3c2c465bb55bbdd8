import { findActivityTypes } from '@activity-group-events/core/activityTypes.js';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { activityOf } from '../../constants/activities';
import { usePlantSamples } from '../../hooks/discovery/useSamples';
import { useConfig } from '../../hooks/useConfig';
import { requireSignIn } from '../../services/links';
import { changeDiscover } from '../../stores/discover';
import { Button, Empty } from '../ui';
import { KINDS } from './kinds';

const FEWEST_LETTERS = 3;
const WIDER_KM = [10, 25, 50, 100];

function PlantSamples({ params }) {
  const { t } = useTranslation('discovery');
  const plant = usePlantSamples(params);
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
  const isNarrowed = Boolean(params.from || params.hasSpots);
  // People type a sport where a group's name is asked for.
  const [typedType] = q?.length >= FEWEST_LETTERS ? findActivityTypes(q) : [];
  const widerKm = WIDER_KM.find((km) => km > radiusKm);
  const step = (name, changes, words) => ({
    label: t(`empty.${name}`, words),
    onPress: () => changeDiscover(changes),
  });

  const [first, ...others] = [
    typedType &&
      step('showType', { search: '', activityType: typedType.id }, { activity: typedType.label }),
    isNarrowed && step('allEvents', { day: null, hasSpots: false }),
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

  const context = isNarrowed ? 'filtered' : q ? 'named' : activityType && 'ofType';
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
      {demo && !context && <PlantSamples params={params} />}
    </Empty>
  );
}
