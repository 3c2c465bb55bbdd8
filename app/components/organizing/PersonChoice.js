import { StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { layout, space } from '../../styles/theme';
import { Avatar, HiddenWhenNarrow, Note, Tap, Text } from '../ui';
import { TickBox } from './TickBox';

/** One person of a list from which several are chosen. The whole row is the checkbox. */
export function PersonChoice({ person, hint, value, onChange, ...props }) {
  function toggle() {
    haptics.tap();
    onChange(!value);
  }
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      label={[person.displayName, hint].filter(Boolean).join(', ')}
      onPress={toggle}
      style={styles.row}
      {...props}
    >
      <HiddenWhenNarrow>
        <Avatar person={person} size={32} />
      </HiddenWhenNarrow>
      <View style={layout.fill}>
        <Text variant="strong">{person.displayName}</Text>
        <Note variant="small">{hint}</Note>
      </View>
      <TickBox ticked={value} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.between, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
