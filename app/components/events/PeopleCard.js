import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requireSignIn } from '../../services/links';
import { layout } from '../../styles/theme';
import { SpotsCard } from '../items/SpotsCard';
import { AvatarStack, Button, Note, HiddenWhenNarrow } from '../ui';
import { fullness, listNames, spotsTaken, windowAt } from './describe';

function queueNote({ spotsLeft, waitlistCount, priceCents, myRsvp, isOrganizer }, t) {
  if (spotsLeft > 0)
    return waitlistCount > 0 && t('spots.partiesWaiting', { count: waitlistCount });
  const mayWait = myRsvp ? myRsvp.status === 'waitlist' : !isOrganizer;
  return spotsLeft === 0 && priceCents > 0 && mayWait && t('spots.waitingIsFree');
}

/** How full the event is, and who is going. */
export function PeopleCard({ event, now }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { capacity, rsvpCount, going } = event;
  const hasStarted = windowAt(event, now) === 'started';
  const taken =
    capacity === null ? t('spots.going', { count: rsvpCount }) : spotsTaken(rsvpCount, capacity);

  return (
    <SpotsCard item={event} text={taken} taken={rsvpCount} tag={!hasStarted && fullness(event)}>
      {!hasStarted && <Note>{queueNote(event, t)}</Note>}
      {going.length > 0 && (
        <View style={layout.row}>
          <HiddenWhenNarrow>
            <AvatarStack people={going} />
          </HiddenWhenNarrow>
          <Note style={layout.fill}>
            {listNames(
              going.map(({ displayName }) => displayName),
              rsvpCount,
            )}
          </Note>
        </View>
      )}
      {rsvpCount === 0 && <Note>{t('spots.nobody')}</Note>}
      {rsvpCount > 0 && !event.isOrganizer && (
        <Button
          small
          kind="quiet"
          label={t('roster:see')}
          onPress={() => requireSignIn(() => navigation.navigate('Roster', { eventId: event.id }))}
        />
      )}
    </SpotsCard>
  );
}
