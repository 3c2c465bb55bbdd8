import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useEventClock } from '../../hooks/events/useEventClock';
import { formatCountdown, formatStart, formatWhen } from '../../utils/dates';
import { money } from '../../utils/money';
import { placeLine } from '../items/placeLine';
import { ListRow, Tile } from '../ui';
import { choicesOf } from './choices';
import { ClashLink, clashOf } from './ClashLink';
import { headcount, myState, shortfall, shutState, windowAt } from './describe';
import { RowNo, RowYes } from './RowAnswers';

function tagsOf(event, now, t) {
  const { myAnswer, audience, priceCents, currency } = event;
  const window = windowAt(event, now);
  const mine = myState(event, now);
  if (window === 'cancelled') return [mine];
  const isUnderWay = window === 'started' && now < Date.parse(event.endsAt);
  const showsTerms = !mine && !myAnswer && ['open', 'not_open'].includes(window);
  return [
    mine,
    (isUnderWay || (!mine && window !== 'not_open')) && shutState(event, now),
    headcount(event, now),
    shortfall(event, now),
    showsTerms && priceCents > 0 && { label: money(priceCents, currency), tone: 'success' },
    showsTerms &&
      audience === 'paid_members' && { label: t('audience.paid_members'), tone: 'muted' },
  ];
}

function EventTile({ event, now }) {
  const { t } = useTranslation('events');
  if (windowAt(event, now) !== 'not_open') return <Tile activityType={event.activityType} />;
  const [countdown] = formatCountdown(Date.parse(event.rsvpOpensAt) - now).split(' ');
  return <Tile value={countdown} caption={t('toOpen')} />;
}

/**
 * An event in any list, with my state and my answers. `isMember` is for a list that knows me to be
 * in the event's group, and `underDay` for one with day headings. `tags` come after its own.
 */
export function EventRow({ event, isMember, underDay, tags = [], extraAction }) {
  const { t } = useTranslation('playing');
  const navigation = useNavigation();
  const now = useEventClock(event);
  // A list does not know who has paid, so a member may try, and is told if refused.
  const { yes, no, refusal } = choicesOf(event, { isMember, isPaidMember: isMember }, now);
  const forMembers = refusal?.code === 'members_only' && {
    label: t('audience.members'),
    tone: 'muted',
  };
  const clash = clashOf(event, now);
  const when = underDay
    ? { icon: Clock, text: formatStart(event) }
    : { icon: CalendarDays, text: formatWhen(event, now) };
  const where = placeLine(event.venueLabel, event.distanceKm);

  return (
    <ListRow
      overline={event.groupName}
      title={event.title}
      struck={event.status === 'cancelled'}
      lines={underDay ? [[when, where]] : [when, where]}
      tags={[...tagsOf(event, now, t), forMembers, ...tags]}
      tile={<EventTile event={event} now={now} />}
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
