import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { layout, size, space } from '../../styles/theme';
import { TickBox } from '../organizing/TickBox';
import { Tap, Text } from '../ui';

/** A captioned checkbox, narrow enough for two to sit beside a person's name. */
export function Tick({ caption, name, value, onChange }) {
  const tone = value ? 'success' : 'muted';
  function toggle() {
    haptics.tap();
    onChange(!value);
  }
  return (
    <Tap
      online
      role="checkbox"
      aria-checked={Boolean(value)}
      label={`${caption}: ${name}`}
      onPress={toggle}
      style={styles.tick}
    >
      <TickBox ticked={value} />
      <Text variant="small" color={tone}>
        {caption}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tick: { ...layout.center, padding: space.xxs, minWidth: size.button },
});
