import { useTranslation } from 'react-i18next';
import { changeDiscover, useDiscoverStore } from '../../stores/discover';
import { DAYS } from '../../utils/days';
import { Chip } from '../ui';
import { ChipBar } from './ChipBar';

export function EventFilters() {
  const { t } = useTranslation('discovery');
  const { day, hasSpots } = useDiscoverStore();
  return (
    <ChipBar>
      {DAYS.map((one) => (
        <Chip
          key={one}
          role="switch"
          label={t(`filters.${one}`)}
          selected={one === day}
          onPress={() => changeDiscover({ day: one === day ? null : one })}
        />
      ))}
      <Chip
        role="switch"
        label={t('filters.hasSpots')}
        selected={hasSpots}
        onPress={() => changeDiscover({ hasSpots: !hasSpots })}
      />
    </ChipBar>
  );
}
