import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { IconButton } from './Button';
import { Field } from './Field';
import { HiddenWhenNarrow, useIsNarrow } from './Narrow';
import { IconDisc } from './Tag';
import { Tap } from './Tap';
import { Note, Text } from './Text';

function Caption({ label, hint, tone, style = layout.fill, children }) {
  return (
    <View style={style}>
      <Text variant="strong" color={tone}>
        {label}
      </Text>
      <Note variant="small">{hint}</Note>
      {children}
    </View>
  );
}

export function LinkRow({ icon, label, hint, value, tone, right, onPress, style, ...props }) {
  const cramped = useIsNarrow();
  return (
    <Tap onPress={() => onPress()} style={[styles.row, style]} {...props}>
      <HiddenWhenNarrow>{icon && <IconDisc icon={icon} tone={tone} size={36} />}</HiddenWhenNarrow>
      <Caption label={label} hint={hint} tone={tone}>
        {cramped && <Note>{value}</Note>}
      </Caption>
      {!cramped && (
        <Note numberOfLines={1} style={styles.value}>
          {value}
        </Note>
      )}
      {right === undefined ? <ChevronRight size={size.icon} color={colors.muted} /> : right}
    </Tap>
  );
}

/** The whole row is the switch, which makes it a far larger target than the system's own. */
export function Toggle({ value, onChange, error: _error, ...row }) {
  const knob = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  function flip() {
    haptics.tap();
    onChange(!value);
  }
  return (
    <LinkRow role="switch" aria-checked={Boolean(value)} right={knob} onPress={flip} {...row} />
  );
}

export function Stepper({
  label,
  hint,
  value,
  onChange,
  error,
  min = 0,
  max = Infinity,
  ...props
}) {
  const { t } = useTranslation();
  const cramped = useIsNarrow();
  const step = (icon, name, next) => (
    <IconButton
      icon={icon}
      label={t(name, { label })}
      online={props.online}
      disabled={props.disabled || (next < value ? next < min : next > max)}
      onPress={() => onChange(next)}
    />
  );
  return (
    <Field error={error}>
      <View style={layout.wrap}>
        <Caption label={label} hint={hint} style={cramped ? layout.wholeLine : layout.fill} />
        {step(Minus, 'fewer', value - 1)}
        <Text variant="subheading" center aria-live="polite" style={styles.number}>
          {value}
        </Text>
        {step(Plus, 'more', value + 1)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.between,
    minHeight: size.header,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: { maxWidth: '45%' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.text },
  number: { minWidth: 28 },
});
