import { StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { colors, layout, radius, space, tint } from '../../styles/theme';
import { Field } from './Field';
import { useIsNarrow } from './Narrow';
import { Tap } from './Tap';
import { Text } from './Text';

export function Chip({
  label,
  selected,
  onPress,
  icon: Icon,
  color = colors.accent,
  role = 'button',
  style,
  ...props
}) {
  const cramped = useIsNarrow();
  const chosen = { backgroundColor: tint(color, 0.18), borderColor: color };
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[styles.chip, selected && chosen, style]}
      {...props}
    >
      {Icon && <Icon size={16} color={selected ? color : colors.muted} />}
      <Text variant="label" center numberOfLines={cramped ? 3 : 1} style={layout.shrink}>
        {label}
      </Text>
    </Tap>
  );
}

/** One choice out of a few. */
export function ChipGroup({ label, options, value, onChange, error, hint }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            role="radio"
            selected={option === value}
            onPress={() => onChange(option)}
            {...chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.xl,
    backgroundColor: colors.faint,
  },
});
