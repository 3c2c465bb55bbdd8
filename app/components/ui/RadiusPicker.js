import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import { Chip } from './Chip';
import { Slider } from './Slider';
import { Text } from './Text';

const PRESETS_KM = [5, 10, 25, 50, 100];

export function RadiusPicker({ value, onChange }) {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState(null);
  const name = t('radius');

  function settle(km) {
    setDragged(null);
    onChange(km);
  }

  return (
    <View style={layout.stack}>
      <View style={[layout.between, layout.wrap]}>
        <Text variant="label">{name}</Text>
        <Text variant="strong" color="accent">
          {t('within', { distance: dragged ?? value })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.presets}>
        {PRESETS_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={String(km)}
            aria-label={t('km', { distance: km })}
            selected={km === value}
            onPress={() => settle(km)}
            style={styles.preset}
          />
        ))}
      </View>
      <Slider label={name} min={1} max={100} value={value} onDrag={setDragged} onChange={settle} />
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { ...layout.wrap, gap: space.xs - 2 },
  preset: { flexGrow: 1, paddingHorizontal: space.xs },
});
