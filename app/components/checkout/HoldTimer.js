import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { formatCountdown } from '../../utils/dates';
import { formatDeadline } from '../events/describe';
import { Text } from '../ui';

/** A timer, not a status, so that a screen reader does not announce every second. */
export function HoldTimer({ until, itemType }) {
  const { t } = useTranslation('market');
  const now = useNow(1000);
  const left = Date.parse(until) - now;
  const textKey = itemType === 'membership' ? 'checkout.payBy' : 'state.held';
  return (
    <View role="timer" style={styles.timer}>
      <Timer size={size.icon} color={colors.warning} />
      <Text variant="label" color="warning" style={layout.fill}>
        {t(left > 0 ? textKey : 'checkout.holdOver', { time: formatDeadline(until, now) })}
      </Text>
      {left > 0 && (
        <Text variant="strong" color="warning" style={styles.digits}>
          {formatCountdown(left)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: tint(colors.warning, 0.12),
  },
  digits: { fontVariant: ['tabular-nums'] },
});
