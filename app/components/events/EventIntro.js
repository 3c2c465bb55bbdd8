import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { canOpenInMaps, openInMaps } from '../../services/openInMaps';
import { formatDay, formatSpan, formatTime, formatWhen } from '../../utils/dates';
import { money } from '../../utils/money';
import { ItemIntro } from '../items/ItemIntro';
import { shortfall, underWay } from './describe';

function costOf({ priceCents, venueFeeCents, currency }, t) {
  if (priceCents > 0) return money(priceCents, currency);
  return venueFeeCents > 0
    ? t('cost.atVenue', { price: money(venueFeeCents, currency) })
    : t('cost.free');
}

/** How the time and the venue have changed since I answered, each as a sentence or nothing. */
function changesOf(event, now, t) {
  const { earlier, myRsvp } = event;
  if (!earlier || !myRsvp || now >= Date.parse(event.endsAt)) return {};
  // An ask is older than the RSVP that it became.
  const ifNews = (part) => (part && (myRsvp.turn || part.until >= myRsvp.createdAt) ? part : null);
  const [time, venue] = [ifNews(earlier.time), ifNews(earlier.venue)];
  const isRenamed = venue?.venueLabel && venue.venueLabel !== event.venueLabel;
  return {
    time:
      time &&
      (time.startsAt === event.startsAt
        ? t('playing:change.end', { time: formatTime(time.endsAt, time.utcOffsetMinutes) })
        : t('playing:change.was', { was: formatWhen(time, now) })),
    venue:
      venue &&
      (isRenamed ? t('playing:change.was', { was: venue.venueLabel }) : t('playing:change.place')),
  };
}

/** What a player needs at a glance: when and where, then `children`, then the terms and the host. */
export function EventIntro({ event, now, children }) {
  const { t } = useTranslation('events');
  const { audience, venueLabel } = event;
  const changes = changesOf(event, now, t);
  const where = venueLabel || t('playing:where.onMap');
  return (
    <ItemIntro
      item={event}
      struck={event.status === 'cancelled'}
      fact={{
        icon: CalendarDays,
        text: formatDay(event.startsAt, event.utcOffsetMinutes, now),
        detail: formatSpan(event),
        change: changes.time,
      }}
      place={
        canOpenInMaps(event) && {
          icon: MapPin,
          text: where,
          change: changes.venue,
          onPress: () => openInMaps(event),
        }
      }
      cost={costOf(event, t)}
      tags={[
        ['members', 'paid_members'].includes(audience) && {
          label: t(`playing:audience.${audience}`),
          tone: 'muted',
        },
        event.myRsvp && underWay(event, now),
        shortfall(event, now),
      ]}
      host={{ displayName: event.hostName, photoUrl: event.hostPhotoUrl }}
      byline={t('hostedBy', { name: event.hostName })}
    >
      {children}
    </ItemIntro>
  );
}
