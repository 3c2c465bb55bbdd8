import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DropOutButton } from '../../components/demo/DropOutButton';
import { Deadlines } from '../../components/events/Deadlines';
import { DeleteEventSheet } from '../../components/events/DeleteEventSheet';
import { EventIntro } from '../../components/events/EventIntro';
import { JoinSuggestion } from '../../components/events/JoinSuggestion';
import { MyRsvpCard } from '../../components/events/MyRsvpCard';
import { PeopleCard } from '../../components/events/PeopleCard';
import { RsvpBar } from '../../components/events/RsvpBar';
import { VenueSection } from '../../components/events/VenueSection';
import { ItemAbout, ItemGate, ItemHeader } from '../../components/items/ItemScreen';
import { MyReceipts } from '../../components/market/MyReceipts';
import { AfterFirstDraw, Band, Card, LinkRow, Screen } from '../../components/ui';
import { useEvent } from '../../hooks/events/useEvent';
import { useEventClock } from '../../hooks/events/useEventClock';
import { useRsvp } from '../../hooks/events/useRsvp';
import { useSignedIn } from '../../hooks/useSession';

function EventPage({ event, navigation, onRefresh }) {
  const { t } = useTranslation('events');
  const signedIn = useSignedIn();
  const now = useEventClock(event);
  const rsvp = useRsvp(event);
  const [plusOnes, setPlusOnes] = useState(0);
  const [isDeleting, setDeleting] = useState(false);
  const { id: eventId, groupId, seriesId } = event;
  const isScheduled = event.status === 'scheduled';
  const canChange = event.isOrganizer && isScheduled;
  const mine = { event, now, rsvp, plusOnes };

  const edit = canChange && {
    label: t('form.editTitle'),
    onPress: () => navigation.navigate('EditEvent', { eventId }),
  };
  const header = <ItemHeader kind="event" item={event} edit={edit} />;

  return (
    <Screen header={header} footer={<RsvpBar {...mine} />} onRefresh={onRefresh}>
      <EventIntro event={event} now={now} />
      {event.note ? <Band icon={Info} text={t('organizerNote', { note: event.note })} /> : null}
      <AfterFirstDraw>
        {isScheduled && <DropOutButton event={event} />}
        {event.status !== 'cancelled' && <PeopleCard event={event} now={now} />}
        {event.myRsvp && !event.isMember ? <JoinSuggestion groupId={groupId} /> : null}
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
      </AfterFirstDraw>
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
