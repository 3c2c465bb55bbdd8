import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { Tap } from './Tap';
import { Text } from './Text';

/** Something that needs the person's attention, in yellow. */
export function Band({ icon: Icon, title, text, action, square }) {
  return (
    <View role="status" style={[styles.band, !square && styles.rounded]}>
      {Icon && <Icon size={size.icon} color={colors.onBright} />}
      {title && (
        <Text variant="label" color="onBright">
          {title}
        </Text>
      )}
      <Text variant="small" color="onBright" style={layout.fill}>
        {text}
      </Text>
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
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.warning,
  },
  rounded: { minHeight: size.button, borderRadius: radius.md },
  action: {
    ...layout.center,
    maxWidth: '45%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onBright,
  },
});
