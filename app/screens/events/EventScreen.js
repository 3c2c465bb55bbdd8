import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DropOutButton } from '../../components/demo/DropOutButton';
import { DeleteEventSheet } from '../../components/events/DeleteEventSheet';
import { formatDeadline } from '../../components/events/describe';
import { EventIntro } from '../../components/events/EventIntro';
import { JoinOffer } from '../../components/events/JoinOffer';
import { MyRsvpCard } from '../../components/events/MyRsvpCard';
import { PeopleCard } from '../../components/events/PeopleCard';
import { RsvpBar } from '../../components/events/RsvpBar';
import { VenueSection } from '../../components/events/VenueSection';
import { ItemAbout, ItemGate, ItemHeader } from '../../components/items/ItemScreen';
import { MyReceipts } from '../../components/market/MyReceipts';
import { Band, Card, InfoLine, LinkRow, Screen } from '../../components/ui';
import { useEvent } from '../../hooks/events/useEvent';
import { useEventClock } from '../../hooks/events/useEventClock';
import { useRsvp } from '../../hooks/events/useRsvp';
import { useSignedIn } from '../../hooks/useSession';
import { wallClock } from '../../utils/dates';

function Deadlines({ event, now }) {
  const { t } = useTranslation('events');
  const isAway = wallClock(event.startsAt) !== wallClock(event.startsAt, event.utcOffsetMinutes);
  function line(icon, key, deadline) {
    if (!(Date.parse(deadline) > now)) return null;
    const time = formatDeadline(deadline, now);
    return (
      <InfoLine icon={icon} text={t(key, { time: isAway ? t('yourTime', { time }) : time })} />
    );
  }
  return (
    <>
      {line(Info, 'deadline.opens', event.rsvpOpensAt)}
      {event.rsvpClosesAt < event.startsAt && line(Lock, 'deadline.closes', event.rsvpClosesAt)}
      {event.priceCents > 0 &&
        (line(Undo2, 'deadline.refund', event.refundUntil) || (
          <InfoLine icon={Undo2} text={t('deadline.refundOver')} />
        ))}
    </>
  );
}

function EventPage({ event, navigation, onRefresh }) {
  const { t } = useTranslation('events');
  const signedIn = useSignedIn();
  const now = useEventClock(event);
  const rsvp = useRsvp(event);
  const [plusOnes, setPlusOnes] = useState(0);
  const [isDeleting, setDeleting] = useState(false);
  const { id: eventId, groupId, seriesId, title } = event;
  const isScheduled = event.status === 'scheduled';
  const canChange = event.isOrganizer && isScheduled;
  const mine = { event, now, rsvp, plusOnes };

  const edit = canChange && {
    label: t('form.editTitle'),
    onPress: () => navigation.navigate('EditEvent', { eventId }),
  };
  const header = <ItemHeader title={title} path={`/event/${eventId}`} edit={edit} />;

  return (
    <Screen header={header} footer={<RsvpBar {...mine} />} onRefresh={onRefresh}>
      <EventIntro event={event} now={now} />
      {event.note ? <Band icon={Info} text={t('organizerNote', { note: event.note })} /> : null}
      {isScheduled && <DropOutButton event={event} />}
      {event.status !== 'cancelled' && <PeopleCard event={event} />}
      {event.myRsvp && !event.isMember ? <JoinOffer groupId={groupId} /> : null}
      <MyRsvpCard {...mine} onChangePlusOnes={setPlusOnes} />
      {isScheduled && <Deadlines event={event} now={now} />}
      {event.priceCents > 0 && <MyReceipts itemId={eventId} />}
      <ItemAbout item={event} />
      <VenueSection item={event} />
      {signedIn || seriesId ? (
        <Card flush>
          {seriesId ? (
            <LinkRow
              icon={Repeat}
              label={t('dates.series')}
              onPress={() => navigation.navigate('EventDates', { groupId, seriesId })}
            />
          ) : null}
          {signedIn && (
            <LinkRow
              icon={ScrollText}
              label={t(event.isOrganizer ? 'history.title' : 'history.mine')}
              onPress={() => navigation.navigate('EventHistory', { eventId })}
            />
          )}
          {canChange && (
            <LinkRow
              online
              icon={Trash2}
              tone="danger"
              label={t('delete.action')}
              onPress={() => setDeleting(true)}
            />
          )}
        </Card>
      ) : null}
      {isDeleting && <DeleteEventSheet event={event} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}

export function EventScreen({ route, navigation }) {
  const query = useEvent(route.params.eventId);
  return (
    <ItemGate query={query}>
      {(event) => <EventPage event={event} navigation={navigation} onRefresh={query.refetch} />}
    </ItemGate>
  );
}
