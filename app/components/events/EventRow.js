import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useEventClock } from '../../hooks/events/useEventClock';
import { formatCountdown, formatWhen } from '../../utils/dates';
import { money } from '../../utils/money';
import { placeLine } from '../items/placeLine';
import { ListRow, Tile } from '../ui';
import { choicesOf } from './choices';
import { ClashLink, clashOf } from './ClashLink';
import { headcount, myState, shortfall, shutState, underWay, windowAt } from './describe';
import { RowNo, RowYes } from './RowAnswers';

function tagsOf(event, isMember, now, t) {
  const { audience, priceCents, currency } = event;
  const window = windowAt(event, now);
  const mine = myState(event, now);
  if (window === 'cancelled') return [mine];
  const showsTerms = !mine && ['open', 'not_open'].includes(window);
  const isLimited = audience === 'paid_members' || (audience === 'members' && !isMember);
  return [
    mine,
    underWay(event, now) ?? (!mine && window !== 'not_open' && shutState(event, now)),
    (event.capacity !== null || event.rsvpCount > 0) && headcount(event, now),
    shortfall(event, now),
    showsTerms && priceCents > 0 && { label: money(priceCents, currency), tone: 'success' },
    showsTerms && isLimited && { label: t(`audience.${audience}`), tone: 'muted' },
  ];
}

function EventTile({ event, now, low }) {
  const { t } = useTranslation('events');
  if (windowAt(event, now) !== 'not_open')
    return <Tile activityType={event.activityType} low={low} />;
  const [countdown] = formatCountdown(Date.parse(event.rsvpOpensAt) - now).split(' ');
  const caption = t(event.admission === 'turns' ? 'toResult' : 'toOpen');
  return <Tile value={countdown} caption={caption} low={low} />;
}

/**
 * An event in any list, with my state and my answers. `isMember` is for a list that knows me to be
 * in the event's group, and `brief` puts time and place on one line. `tags` come after its own.
 */
export function EventRow({ event, isMember, brief, tags = [], extraAction }) {
  const { t } = useTranslation('playing');
  const navigation = useNavigation();
  const now = useEventClock(event);
  // A list does not know who has paid, so a member may try, and is told if refused.
  const { yes, no } = choicesOf(event, { isMember, isPaidMember: isMember }, now);
  const clash = clashOf(event, now);
  const when = { icon: CalendarDays, text: formatWhen(event, now) };
  const where = placeLine(event.venueLabel, event.distanceKm);

  return (
    <ListRow
      overline={event.groupName}
      title={event.title}
      struck={event.status === 'cancelled'}
      brief={brief}
      lines={brief ? [[when, where]] : [when, where]}
      tags={[...tagsOf(event, isMember, now, t), ...tags]}
      tile={<EventTile event={event} now={now} low={Boolean(no)} />}
      mine={Boolean(event.myRsvp)}
      // Each answer keeps its place, so that a double tap on one never lands on the other.
      upper={yes && <RowYes key={event.id} answer={yes} event={event} now={now} />}
      lower={no && <RowNo key={event.id} answer={no} event={event} />}
      link={clash && <ClashLink clash={clash} />}
      action={extraAction}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
