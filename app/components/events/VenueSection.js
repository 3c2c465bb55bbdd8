import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openInMaps } from '../../services/openInMaps';
import { ItemMap } from '../map/ItemMap';
import { Button, InfoLine, Section } from '../ui';

/** Where an item takes place: its `venueLabel`, and a map if it has a position. */
export function VenueSection({ item: { id, lat, lng, venueLabel, activityType } }) {
  const { t } = useTranslation('events');
  const pin = { id, lat, lng, label: venueLabel ?? '', activityType };
  return (
    <Section title={t('venue.title')}>
      {venueLabel ? <InfoLine icon={MapPin} text={venueLabel} color="text" /> : null}
      {lat !== null && (
        <>
          <ItemMap center={pin} pins={[pin]} />
          <Button
            small
            kind="quiet"
            icon={Navigation}
            label={t('venue.open')}
            onPress={() => openInMaps(pin)}
          />
        </>
      )}
    </Section>
  );
}
