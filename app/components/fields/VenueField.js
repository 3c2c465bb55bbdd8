import { parseCoordinates } from '@activity-group-events/core/coordinates.js';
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

function PastedCoordinates({ onChange, onUnfinished }) {
  const { t } = useTranslation('events');
  const [text, setText] = useState('');
  const fault = text.trim() && !parseCoordinates(text) ? t('fields.coordinatesUnreadable') : null;
  useUnfinished(onUnfinished, fault);
  function change(typed) {
    setText(typed);
    const position = parseCoordinates(typed);
    if (position) onChange(position);
  }
  return (
    <TextField
      label={t('fields.coordinates')}
      placeholder="51.5074, -0.1278"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={change}
      error={fault}
    />
  );
}

/** Edits `venueLabel`, `lat` and `lng` of a form, for an item of the group. */
export function VenueField({ form, group }) {
  const { t } = useTranslation('events');
  const { venueLabel, activityType = group.activityTypes[0] } = form.values;
  const position = form.values.lat == null ? group : form.values;
  const pin = {
    id: 'venue',
    lat: position.lat,
    lng: position.lng,
    label: venueLabel,
    activityType,
  };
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
            {used.map(({ label, lat, lng }) => (
              <Chip
                key={`${label} ${lat} ${lng}`}
                icon={History}
                label={label}
                selected={label === venueLabel && lat === pin.lat && lng === pin.lng}
                onPress={() => choose({ venueLabel: label, lat, lng })}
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
        hint={t('fields.positionHint')}
        error={form.errors.lat ?? (problem && t(`fields.gps.${problem}`))}
      >
        <ItemMap center={pin} pins={[pin]} onMovePin={move} />
        <View style={layout.wrap}>
          <Chip icon={LocateFixed} label={t('fields.here')} onPress={findMe} />
          <Chip icon={Building2} label={townOf(group.city)} onPress={() => move(group)} />
        </View>
      </Field>
      <PastedCoordinates onChange={move} onUnfinished={form.field('lng').onUnfinished} />
    </>
  );
}
