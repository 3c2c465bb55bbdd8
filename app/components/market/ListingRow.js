import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatWhen } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { money } from '../../utils/money';
import { ListRow, Tile } from '../ui';

function stateTag({ myRegistration, spotsLeft, priceCents, currency }, t) {
  if (myRegistration?.status === 'confirmed')
    return { label: t('row.registered'), tone: 'success' };
  if (myRegistration) return { label: t('row.held'), tone: 'warning' };
  if (spotsLeft === 0) return { label: t('row.full'), tone: 'muted' };
  return { label: priceCents > 0 ? money(priceCents, currency) : t('row.free'), tone: 'accent' };
}

/** A listing in any list. `tags` come before its own. */
export function ListingRow({ listing, tags = [] }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const now = useNow();
  const { venueLabel, distanceKm, registrationDeadline, deadlineUtcOffsetMinutes } = listing;
  const place = [venueLabel, distanceKm != null && formatDistance(distanceKm)].filter(Boolean);
  const day = formatDay(registrationDeadline, deadlineUtcOffsetMinutes, now);

  return (
    <ListRow
      overline={listing.groupName}
      title={listing.title}
      lines={[
        { icon: CalendarDays, text: formatWhen(listing, now) },
        place.length > 0 && { icon: MapPin, text: place.join(' · ') },
        registrationDeadline !== listing.startsAt && {
          icon: Hourglass,
          text: t('row.closes', { day }),
        },
      ]}
      tags={[...tags, stateTag(listing, t)]}
      tile={<Tile activityType={listing.activityTypes[0]} icon={Trophy} />}
      mine={Boolean(listing.myRegistration)}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    />
  );
}
