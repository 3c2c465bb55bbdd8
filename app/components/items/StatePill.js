import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { Text } from '../ui';

/** Where I stand, in the place of a screen's main button. A `timer` is not read out as it ticks. */
export function StatePill({ label, tone, role = 'status' }) {
  return (
    <View role={role} style={[styles.state, { backgroundColor: tint(colors[tone], 0.12) }]}>
      <Text variant="strong" color={tone} center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    ...layout.center,
    flexGrow: 8,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
