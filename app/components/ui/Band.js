import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { HiddenWhenNarrow, useIsNarrow } from './Narrow';
import { Tap } from './Tap';
import { Text } from './Text';
import { Writing } from './Writing';

/** Something that needs the person's attention, in yellow. A `quiet` one can wait. */
export function Band({ icon: Icon, text, action, quiet, style }) {
  const cramped = useIsNarrow();
  const ink = quiet ? 'muted' : 'onBright';
  return (
    <View role="status" style={[styles.band, quiet && styles.quiet, style]}>
      <HiddenWhenNarrow>{Icon && <Icon size={size.icon} color={colors[ink]} />}</HiddenWhenNarrow>
      <Writing variant="small" color={ink} style={cramped ? layout.wholeLine : layout.fill}>
        {text}
      </Writing>
      {action && (
        <Tap {...action} style={styles.action}>
          <Text variant="label" color="warning">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    ...layout.wrap,
    alignContent: 'center',
    minHeight: size.button,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.warning,
  },
  quiet: { backgroundColor: colors.card },
  action: {
    ...layout.center,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onBright,
  },
});
