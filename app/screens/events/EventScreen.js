import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DropOutButton } from '../../components/demo/DropOutButton';
import { GiveOutButton } from '../../components/demo/GiveOutButton';
import { ClashLink, clashOf } from '../../components/events/ClashLink';
import { Deadlines } from '../../components/events/Deadlines';
import { windowAt } from '../../components/events/describe';
import { EventIntro } from '../../components/events/EventIntro';
import { EventMessages } from '../../components/events/EventMessages';
import { EveryWeekCard } from '../../components/events/EveryWeekCard';
import { JoinSuggestion } from '../../components/events/JoinSuggestion';
import { MyRsvpCard } from '../../components/events/MyRsvpCard';
import { PeopleCard } from '../../components/events/PeopleCard';
import { RsvpBar } from '../../components/events/RsvpBar';
import { AsksCard, awaitsTurns, MyTurnCard } from '../../components/events/TurnsCard';
import { VenueSection } from '../../components/events/VenueSection';
import { ItemCover } from '../../components/items/ItemIntro';
import { ItemAbout, ItemGate, ItemHeader } from '../../components/items/ItemScreen';
import { MyReceipts } from '../../components/market/MyReceipts';
import { OrganizerPanel } from '../../components/organizing/OrganizerPanel';
import { HowToPay } from '../../components/season/HowToPay';
import { AfterFirstDraw, Band, Card, LinkRow, Screen } from '../../components/ui';
import { useEvent } from '../../hooks/events/useEvent';
import { useEventClock } from '../../hooks/events/useEventClock';
import { useRsvp } from '../../hooks/events/useRsvp';
import { useSignedIn } from '../../hooks/useSession';

/** Who gets in, and my part in it. */
function Spots({ event, now }) {
  const isAsking = awaitsTurns(event, now);
  const hasStarted = windowAt(event, now) === 'started';
  return (
    <>
      {isAsking && <AsksCard event={event} now={now} />}
      {(!isAsking || event.rsvpCount > 0) && <PeopleCard event={event} now={now} />}
      {event.myRsvp?.turn && !hasStarted ? <MyTurnCard event={event} /> : null}
      {event.seriesId && !hasStarted ? <EveryWeekCard event={event} /> : null}
    </>
  );
}

function EventPage({ event, navigation, onRefresh }) {
  const { t } = useTranslation('events');
  const signedIn = useSignedIn();
  const now = useEventClock(event);
  const rsvp = useRsvp(event);
  const [plusOnes, setPlusOnes] = useState(0);
  const { id: eventId, groupId, seriesId } = event;
  const isScheduled = event.status === 'scheduled';
  const canChange = event.isOrganizer && isScheduled;
  const mine = { event, now, rsvp, plusOnes };
  const clash = clashOf(event, now);

  const edit = canChange && {
    label: t('form.editTitle'),
    onPress: () => navigation.navigate('EditEvent', { eventId }),
  };
  const header = <ItemHeader kind="event" item={event} edit={edit} />;

  return (
    <Screen header={header} footer={<RsvpBar {...mine} />} onRefresh={onRefresh}>
      <EventIntro event={event} now={now}>
        {event.note ? <Band icon={Info} text={t('organizerNote', { note: event.note })} /> : null}
        {event.newestMessage ? <EventMessages event={event} now={now} /> : null}
        {clash ? <ClashLink clash={clash} /> : null}
      </EventIntro>
      <AfterFirstDraw>
        <OrganizerPanel event={event} now={now} />
        {isScheduled && <DropOutButton event={event} />}
        {awaitsTurns(event, now) && <GiveOutButton event={event} />}
        {event.status !== 'cancelled' && <Spots event={event} now={now} />}
        {event.myRsvp && !event.isMember ? <JoinSuggestion groupId={groupId} /> : null}
        <MyRsvpCard {...mine} onChangePlusOnes={setPlusOnes} />
        {event.status !== 'cancelled' && <HowToPay instructions={event.paymentInstructions} />}
        {isScheduled && <Deadlines event={event} now={now} />}
        {event.priceCents > 0 && <MyReceipts itemId={eventId} />}
        {event.groupCoverUrl ? (
          <ItemCover url={event.groupCoverUrl} activityType={event.activityType} />
        ) : null}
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
          </Card>
        ) : null}
      </AfterFirstDraw>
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
