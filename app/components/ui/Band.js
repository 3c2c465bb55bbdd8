import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { HiddenWhenNarrow, useIsNarrow } from './Narrow';
import { Tap } from './Tap';
import { Text } from './Text';
import { Writing } from './Writing';

/** Something that needs the person's attention, in yellow. */
export function Band({ icon: Icon, text, action, style }) {
  const cramped = useIsNarrow();
  return (
    <View role="status" style={[styles.band, style]}>
      <HiddenWhenNarrow>
        {Icon && <Icon size={size.icon} color={colors.onBright} />}
      </HiddenWhenNarrow>
      <Writing variant="small" color="onBright" style={cramped ? layout.wholeLine : layout.fill}>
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
  action: {
    ...layout.center,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onBright,
  },
});
