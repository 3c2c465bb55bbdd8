import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSampleCities } from '../../hooks/discovery/useSamples';
import { useConfig } from '../../hooks/useConfig';
import { useMe } from '../../hooks/useSession';
import { chooseDevice, choosePlace } from '../../services/discoverPlace';
import { homeOf } from '../../services/profile';
import { layout, space } from '../../styles/theme';
import { Card, Chip, Field, IconDisc, LinkRow, Note, PlacePicker, Text } from '../ui';

function SampleCities({ onChoose }) {
  const { t } = useTranslation('discovery');
  const cities = useSampleCities();
  if (cities.length === 0) return null;
  return (
    <Field label={t('place.sampleCities')}>
      <View style={layout.wrap}>
        {cities.map((city) => (
          <Chip key={city.label} label={city.label} onPress={() => onChoose(city)} />
        ))}
      </View>
    </Field>
  );
}

export function PlaceChoices({ onChosen }) {
  const { t } = useTranslation('discovery');
  const { demo } = useConfig();
  const me = useMe();
  const home = me && homeOf(me);

  function choose(place) {
    choosePlace(place);
    onChosen?.();
  }

  function locate(position) {
    chooseDevice(position);
    onChosen?.();
  }

  return (
    <>
      <PlacePicker onChange={choose} onLocate={locate} />
      {home && (
        <Card flush>
          <LinkRow
            icon={House}
            label={t('place.home')}
            hint={home.label}
            onPress={() => choose(home)}
          />
        </Card>
      )}
      {demo && <SampleCities onChoose={choose} />}
    </>
  );
}

/** For someone of whom no position is known. The system's own question comes when they ask for it. */
export function PlacePrompt() {
  const { t } = useTranslation('discovery');
  return (
    <>
      <View style={styles.welcome}>
        <IconDisc icon={MapPinned} size={72} />
        <Text variant="title" center>
          {t('place.prompt')}
        </Text>
        <Note center>{t('place.why')}</Note>
      </View>
      <PlaceChoices />
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { ...layout.stack, alignItems: 'center', paddingVertical: space.xs },
});
