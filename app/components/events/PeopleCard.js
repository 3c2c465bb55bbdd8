import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequireSignIn } from '../../hooks/useSession';
import { layout } from '../../styles/theme';
import { SpotsCard } from '../items/SpotsCard';
import { AvatarStack, Button, Text } from '../ui';
import { fullness, listNames } from './describe';

/** How full the event is, and who is going. */
export function PeopleCard({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { capacity, rsvpCount, waitlistCount, spotsLeft, going } = event;
  const taken = t(capacity === null ? 'spots.going' : 'spots.taken', {
    count: rsvpCount,
    capacity,
  });

  return (
    <SpotsCard item={event} text={taken} taken={rsvpCount} tag={fullness(event)}>
      {spotsLeft > 0 && waitlistCount > 0 && (
        <Text variant="small" color="muted">
          {t('spots.partiesWaiting', { count: waitlistCount })}
        </Text>
      )}
      {going.length > 0 && (
        <View style={layout.row}>
          <AvatarStack people={going} />
          <Text variant="detail" color="muted" style={layout.fill}>
            {listNames(
              going.map(({ displayName }) => displayName),
              rsvpCount,
            )}
          </Text>
        </View>
      )}
      {rsvpCount === 0 && (
        <Text variant="detail" color="muted">
          {t('spots.nobody')}
        </Text>
      )}
      {(rsvpCount > 0 || event.isOrganizer) && (
        <Button
          small
          kind="quiet"
          label={t(event.isOrganizer ? 'roster.manage' : 'roster.see')}
          onPress={() => requireSignIn(() => navigation.navigate('Roster', { eventId: event.id }))}
        />
      )}
    </SpotsCard>
  );
}
