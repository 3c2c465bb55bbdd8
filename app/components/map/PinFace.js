import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { i18n } from '../../locales/i18n';
import { colors, glow, layout, radius, size } from '../../styles/theme';
import { Text } from '../ui';

export const PIN_SIZE = 36;

export const nameOfPins = ([first, ...others]) =>
  others.length > 0
    ? i18n.t('discovery:map.bunch', { name: first.label, count: others.length })
    : first.label || i18n.t('discovery:map.pin');

/**
 * One pin shows its activity, and several in one place their number. A rough pin, which marks only
 * the town, is hollow.
 */
export function PinFace({ pins, selected }) {
  const { icon: Icon, color } = activityOf(pins[0].activityType);
  const isRough = pins.every((pin) => pin.isRough);
  return (
    <View
      style={[
        styles.face,
        pins.length === 1 && { backgroundColor: color },
        isRough && styles.rough,
        selected && styles.selected,
      ]}
    >
      {pins.length === 1 ? (
        <Icon size={size.icon} color={isRough ? color : colors.onBright} />
      ) : (
        <Text variant="label" allowFontScaling={false}>
          {pins.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    ...layout.center,
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: glow.raised,
  },
  rough: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.card },
  selected: { width: size.target, height: size.target, borderWidth: 3, borderColor: colors.text },
});
