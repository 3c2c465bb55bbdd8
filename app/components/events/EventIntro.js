import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { formatDay, formatSpan } from '../../utils/dates';
import { money } from '../../utils/money';
import { ItemIntro } from '../items/ItemIntro';

function costOf({ priceCents, venueFeeCents, currency }, t) {
  if (priceCents > 0) return money(priceCents, currency);
  return venueFeeCents > 0
    ? t('cost.atVenue', { price: money(venueFeeCents, currency) })
    : t('cost.free');
}

export function EventIntro({ event, now }) {
  const { t } = useTranslation('events');
  return (
    <ItemIntro
      item={event}
      cover={{ url: event.groupCoverUrl, activityType: event.activityType }}
      cost={costOf(event, t)}
      host={{ displayName: event.hostName, photoUrl: event.hostPhotoUrl }}
      byline={t('hostedBy', { name: event.hostName })}
      fact={{
        icon: CalendarDays,
        text: formatDay(event.startsAt, event.utcOffsetMinutes, now),
        detail: formatSpan(event),
      }}
    />
  );
}
