import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useEventClock } from '../../hooks/events/useEventClock';
import { useRsvp } from '../../hooks/events/useRsvp';
import { fetchGroup } from '../../hooks/groups/useGroup';
import { requireSignIn } from '../../services/links';
import { formatCountdown, formatWhen } from '../../utils/dates';
import { placeLine } from '../items/placeLine';
import { Button, ListRow, Tile, toast } from '../ui';
import { fullness, myState, rsvpLabel, shutState, windowAt } from './describe';
import { joinAction } from './JoinSuggestion';

function RowAction({ event, now }) {
  const { t } = useTranslation('events');
  const { save, busy, pay } = useRsvp(event, async (myRsvp) => {
    const group = await fetchGroup(event.groupId).catch(() => null);
    const { label, tone } = myState({ ...event, myRsvp }, now);
    toast(`${event.title}: ${label}`, { tone, action: group && joinAction(group) });
  });
  const isHeld = Boolean(event.myRsvp);
  const label = isHeld ? t('action.pay') : rsvpLabel(event);
  return (
    <Button
      small
      online
      kind={event.spotsLeft === 0 && !isHeld ? 'quiet' : 'main'}
      label={label}
      aria-label={`${label}: ${event.title}`}
      busy={busy}
      onPress={isHeld ? pay : () => requireSignIn(() => save({}))}
    />
  );
}

/** An event in any list, with my state and a way to RSVP. `tags` come before its own. */
export function EventRow({ event, tags = [], extraAction }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const now = useEventClock(event);
  const window = windowAt(event, now);
  const { myRsvp, venueLabel, distanceKm } = event;
  const mine = myState(event, now);
  const canAct = myRsvp ? myRsvp.status === 'pending_payment' : window === 'open';
  const [countdown] = formatCountdown(Date.parse(event.rsvpOpensAt) - now).split(' ');

  return (
    <ListRow
      overline={event.groupName}
      title={event.title}
      lines={[
        { icon: CalendarDays, text: formatWhen(event, now) },
        placeLine(venueLabel, distanceKm),
      ]}
      tags={[...tags, mine ?? shutState(event, now) ?? fullness(event)]}
      people={event.going}
      peopleTotal={event.rsvpCount}
      activityType={event.activityType}
      tile={
        window === 'not_open' && !myRsvp ? (
          <Tile value={countdown} caption={t('toOpen')} />
        ) : undefined
      }
      mine={Boolean(myRsvp)}
      action={
        canAct || extraAction ? (
          <>
            {canAct && <RowAction key={event.id} event={event} now={now} />}
            {extraAction}
          </>
        ) : null
      }
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
