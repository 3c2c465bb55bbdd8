import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dates';
import { fullness } from '../events/describe';
import { placeLine } from '../items/placeLine';
import { ListRow, Tile } from '../ui';
import { ITEM_ICONS, listingState, listingWhen, priceOf } from './describe';

/** A listing in any list. `brief` keeps its facts to one line, and `tags` come after its own. */
export function ListingRow({ listing, brief, tags = [] }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const now = useNow();
  const { registrationDeadline, deadlineUtcOffsetMinutes, spotsLeft, planId } = listing;
  const day = formatDay(registrationDeadline, deadlineUtcOffsetMinutes, now);
  const state = listingState(listing, now);
  const terms = [{ label: priceOf(listing), tone: 'success' }, spotsLeft && fullness(listing)];
  const when = { icon: CalendarDays, text: listingWhen(listing, now) };
  const where = placeLine(listing.venueLabel, listing.distanceKm);
  const closesEarly = !state && (planId || registrationDeadline !== listing.startsAt);
  const closes = closesEarly && { icon: Hourglass, text: t('listing.closesOn', { time: day }) };

  return (
    <ListRow
      overline={listing.groupName}
      title={listing.title}
      brief={brief}
      lines={brief ? [[when, closes || where]] : [when, where, closes]}
      tags={[...(state ? [state] : terms), ...tags]}
      tile={
        <Tile
          activityType={listing.activityTypes[0]}
          icon={planId ? ITEM_ICONS.membership : ITEM_ICONS.listing}
        />
      }
      mine={Boolean(listing.myRegistration)}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    />
  );
}
