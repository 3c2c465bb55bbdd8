import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useFieldAction } from '../../hooks/useFieldAction';
import { findNearestTown, usePlaces } from '../../hooks/usePlaces';
import { useUnfinished } from '../../hooks/useUnfinished';
import { locate } from '../../services/location';
import { colors, layout, size, space } from '../../styles/theme';
import { roughly } from '../../utils/places';
import { Button } from './Button';
import { Card } from './Card';
import { Field, FormError } from './Field';
import { LinkRow } from './SettingRows';
import { Loaded } from './States';
import { Note, Text } from './Text';
import { SearchField } from './TextField';

function Matches({ search, onChoose }) {
  const { t } = useTranslation();
  const query = usePlaces(search);
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <Note>{t('place.none')}</Note>
        ) : (
          <Card flush>
            {items.map((place) => (
              <LinkRow
                key={`${place.lat},${place.lng}`}
                icon={MapPin}
                label={place.label}
                right={null}
                onPress={() => onChoose(place)}
              />
            ))}
            <Text variant="caption" color="muted" center style={styles.credit}>
              {t('place.credit')}
            </Text>
          </Card>
        )
      }
    </Loaded>
  );
}

/**
 * Chooses a `{label, lat, lng}` from the device's position or the server's list of towns. With
 * `onLocate`, the device's `{lat, lng}` goes there instead.
 */
export function PlacePicker({ label, value, onChange, onLocate, onUnfinished, error }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  useUnfinished(onUnfinished, typed.trim() && t('place.notPicked'));

  function choose(place) {
    setTyped('');
    gps.reset();
    onChange(place);
  }

  const gps = useFieldAction(async () => {
    const { problem, lat, lng } = await locate();
    if (problem) return { problem };
    if (onLocate) return { position: { lat, lng } };
    const position = { lat: roughly(lat), lng: roughly(lng) };
    const town = await findNearestTown(position);
    return { place: { ...town, ...position, label: town?.label ?? t('place.here') } };
  });
  const problem = gps.data?.problem;
  // Given here, it is dropped by `reset`, so a late fix never replaces a place chosen meanwhile.
  const findMe = () =>
    gps.mutate(null, {
      onSuccess: ({ place, position }) => (place ? choose(place) : position && onLocate(position)),
    });

  return (
    <Field label={label} error={error} style={layout.stack}>
      <Button
        kind="quiet"
        icon={LocateFixed}
        label={t('place.useGps')}
        busy={gps.isPending}
        onPress={findMe}
      />
      <FormError message={problem && t(`place.problem.${problem}`)} />
      {problem === 'blocked' && Linking.openSettings && (
        <Button
          small
          kind="ghost"
          label={t('place.settings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      <SearchField label={t('place.search')} value={typed} onChange={setTyped} maxLength={100} />
      {typed.trim() && search ? <Matches search={search} onChoose={choose} /> : null}
      {value && !typed.trim() ? (
        <Card>
          <View role="status" style={layout.row}>
            <CircleCheck size={size.icon} color={colors.success} />
            <Text variant="strong" style={layout.fill}>
              {value.label}
            </Text>
          </View>
        </Card>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({ credit: { paddingBottom: space.xs } });
