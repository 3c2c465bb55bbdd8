import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activityOf, COMMON_ACTIVITIES } from '../../constants/activities';
import { useMe } from '../../hooks/useSession';
import { changeDiscover } from '../../stores/discover';
import { townOf } from '../../utils/places';
import { Chip, Sheet, useTextScale } from '../ui';
import { ChipBar } from './ChipBar';
import { FilterSheet } from './FilterSheet';
import { PlaceChoices } from './PlaceChoices';

const SHORTCUTS = 8;
const PLACE_WIDTH = 170;

/** Where, how far and which activity, with a shortcut to each of the likeliest activities. */
export function FilterBar({ center, radiusKm, activityType }) {
  const { t } = useTranslation('discovery');
  const interests = useMe()?.interests ?? [];
  const [sheet, setSheet] = useState(null);
  const scale = useTextScale();
  const close = () => setSheet(null);

  const likeliest = [...new Set([...interests, ...COMMON_ACTIVITIES])].slice(0, SHORTCUTS);
  const shortcuts = activityType ? [activityType] : likeliest;
  const town = townOf(center.label);
  const distance = t('common:km', { distance: radiusKm });

  return (
    <>
      {/* Back at its start when the shortcuts give way to the one that was chosen. */}
      <ChipBar key={activityType}>
        <Chip
          selected
          icon={MapPin}
          label={town}
          aria-label={t('place.chip', { place: town })}
          onPress={() => setSheet('place')}
          style={{ maxWidth: PLACE_WIDTH * scale }}
        />
        <Chip
          icon={SlidersHorizontal}
          label={distance}
          aria-label={t('filters.chip', { distance })}
          onPress={() => setSheet('filters')}
        />
        {shortcuts.map(activityOf).map(({ id, ...look }) => (
          <Chip
            key={id}
            {...look}
            role="switch"
            aria-label={t('filters.only', { activity: look.label })}
            selected={id === activityType}
            onPress={() => changeDiscover({ activityType: id === activityType ? null : id })}
          />
        ))}
      </ChipBar>
      <Sheet open={sheet === 'place'} title={t('place.title')} onClose={close}>
        <PlaceChoices onChosen={close} />
      </Sheet>
      <FilterSheet
        open={sheet === 'filters'}
        radiusKm={radiusKm}
        activityType={activityType}
        onClose={close}
      />
    </>
  );
}
