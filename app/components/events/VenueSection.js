import { addressOf, hasPlacedPin, hostOfLink } from '@activity-group-events/core/venues.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { canOpenInMaps, openInMaps } from '../../services/openInMaps';
import { ItemMap } from '../map/ItemMap';
import { Button, InfoLine, Note, Section } from '../ui';

/** Where an item takes place. It has a map only if someone placed its pin. */
export function VenueSection({ item }) {
  const { t } = useTranslation('discovery');
  const { id, lat, lng, venueLabel, venueLink, activityType } = item;
  const pin = { id, lat, lng, label: venueLabel ?? '', activityType };
  const address = addressOf(item);
  return (
    <Section title={t('events:venue.title')}>
      {address ? <InfoLine icon={MapPin} text={address} color="text" /> : null}
      {hasPlacedPin(item) && <ItemMap center={pin} pins={[pin]} />}
      {canOpenInMaps(item) && (
        <Button
          small
          kind="quiet"
          icon={Navigation}
          label={t('events:venue.open')}
          onPress={() => openInMaps(item)}
        />
      )}
      {venueLink ? (
        <Note center>{t('venue.linkHost', { host: hostOfLink(venueLink) })}</Note>
      ) : null}
    </Section>
  );
}
