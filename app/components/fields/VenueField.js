import { parseCoordinates } from '@activity-group-events/core/coordinates.js';
import { findVenueLink } from '@activity-group-events/core/venues.js';
import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVenues } from '../../hooks/events/useGroupEvents';
import { useFieldAction } from '../../hooks/useFieldAction';
import { useUnfinished } from '../../hooks/useUnfinished';
import { locate } from '../../services/location';
import { layout } from '../../styles/theme';
import { townOf } from '../../utils/places';
import { ItemMap } from '../map/ItemMap';
import { Chip, Field, TextField } from '../ui';

/** Coordinates, or a link that holds them, move the pin. Any other link is kept as it is. */
function PastedPlace({ form, onChange }) {
  const { t } = useTranslation('discovery');
  const [text, setText] = useState('');
  const { venueLink } = form.values;
  const fault = text.trim() && !parseCoordinates(text) ? t('venue.unreadable') : null;
  useUnfinished(form.field('lng').onUnfinished, fault);
  function change(typed) {
    const position = parseCoordinates(typed);
    const link = position ? null : findVenueLink(typed);
    setText(link ? '' : typed);
    onChange({ ...position, venueLink: link });
  }
  return (
    <TextField
      label={t('events:fields.coordinates')}
      placeholder="51.5074, -0.1278"
      autoCapitalize="none"
      autoCorrect={false}
      value={venueLink ?? text}
      onChange={change}
      error={fault ?? form.errors.venueLink}
    />
  );
}

/** Edits `venueLabel`, `venueLink`, `lat` and `lng` of a form, for an item of the group. */
export function VenueField({ form, group }) {
  const { t } = useTranslation('events');
  const { venueLabel, venueLink, activityType = group.activityTypes[0] } = form.values;
  const { lat, lng } = form.values.lat == null ? group : form.values;
  const isRough = lat === group.lat && lng === group.lng;
  const pin = { id: 'venue', lat, lng, label: venueLabel, activityType, isRough };
  const directedBy = venueLink ? 'link' : isRough ? 'address' : 'pin';
  const used = useVenues(group.id);
  const gps = useFieldAction(() => locate());
  const problem = gps.data?.problem;

  function choose(venue) {
    gps.reset();
    form.setMany(venue);
  }
  const move = ({ lat, lng }) => choose({ lat, lng });
  const findMe = () => gps.mutate(null, { onSuccess: (found) => found.problem || move(found) });

  return (
    <>
      {used.length > 0 && (
        <Field label={t('fields.usedBefore')}>
          <View style={layout.wrap}>
            {used.map(({ label, link = null, lat, lng }) => (
              <Chip
                key={`${label} ${link} ${lat} ${lng}`}
                icon={History}
                label={label}
                selected={
                  label === venueLabel && link === venueLink && lat === pin.lat && lng === pin.lng
                }
                onPress={() => choose({ venueLabel: label, venueLink: link, lat, lng })}
              />
            ))}
          </View>
        </Field>
      )}
      <TextField
        label={t('fields.venue')}
        placeholder={t('fields.venueExample')}
        {...form.field('venueLabel')}
      />
      <Field
        label={t('fields.position')}
        hint={t(`discovery:venue.directedBy.${directedBy}`, { town: townOf(group.city) })}
        error={form.errors.lat ?? (problem && t(`fields.gps.${problem}`))}
      >
        <ItemMap center={pin} pins={[pin]} onMovePin={move} />
        <View style={layout.wrap}>
          <Chip icon={LocateFixed} label={t('fields.here')} onPress={findMe} />
          <Chip icon={Building2} label={townOf(group.city)} onPress={() => move(group)} />
        </View>
      </Field>
      <PastedPlace form={form} onChange={choose} />
    </>
  );
}
