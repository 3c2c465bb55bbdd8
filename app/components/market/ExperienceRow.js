import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatWhen } from '../../utils/dates';
import { placeLine } from '../items/placeLine';
import { ListRow, Tile } from '../ui';
import { formatAndLength, ITEM_ICONS, priceOf } from './describe';

export function ExperienceRow({ experience }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const now = useNow();
  const { id, nextSlot, timeZone, hostName } = experience;
  const next = nextSlot
    ? t('experience.next', { time: formatWhen({ ...nextSlot, timeZone }, now) })
    : t('experience.noFreeSlot');

  return (
    <ListRow
      overline={experience.groupName}
      title={experience.title}
      lines={[
        { icon: User, text: t('experience.with', { name: hostName }) },
        { icon: CalendarDays, text: next },
        placeLine(experience.venueLabel, experience.distanceKm),
      ]}
      tags={[
        { label: priceOf(experience), tone: 'success' },
        { label: formatAndLength(experience), tone: 'accent' },
      ]}
      tile={<Tile activityType={experience.activityTypes[0]} icon={ITEM_ICONS.experience} />}
      onPress={() => navigation.navigate('Experience', { experienceId: id })}
    />
  );
}
