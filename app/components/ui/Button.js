import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, glow, gradients, layout, radius, size, space, tint } from '../../styles/theme';
import { Gradient } from './Gradient';
import { HiddenWhenNarrow } from './Narrow';
import { CountPill } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';

const tinted = (tone) => ({
  ink: tone,
  face: { backgroundColor: tint(colors[tone], 0.1), borderColor: tint(colors[tone], 0.35) },
});

const KINDS = {
  main: { ink: 'text', face: { backgroundColor: colors.primary, boxShadow: glow.button } },
  gradient: { ink: 'text', face: { backgroundColor: colors.primary, borderWidth: 0 } },
  quiet: { ink: 'text', face: { backgroundColor: colors.fill, borderColor: colors.hairline } },
  outline: { ink: 'text', face: { borderColor: colors.hairline } },
  ghost: { ink: 'accent' },
  success: tinted('success'),
  warning: tinted('warning'),
  danger: tinted('danger'),
};

export function Button({
  label,
  icon: Icon,
  kind = 'main',
  small,
  busy,
  disabled,
  style,
  onPress,
  ...props
}) {
  const { ink, face } = KINDS[kind];
  return (
    <Tap
      aria-busy={Boolean(busy)}
      disabled={disabled || busy}
      onPress={() => onPress?.()}
      style={[styles.button, small ? styles.small : styles.large, face, style]}
      {...props}
    >
      {kind === 'gradient' && <Gradient colors={gradients.action} style={styles.gradient} />}
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          Icon && (
            <HiddenWhenNarrow>
              <Icon size={small ? 16 : size.icon} color={colors[ink]} />
            </HiddenWhenNarrow>
          )
        )}
        <Text variant={small ? 'label' : 'strong'} color={ink} center style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

export function IconButton({
  icon: Icon,
  count,
  selected,
  tone = 'text',
  style,
  onPress,
  ...props
}) {
  return (
    <Tap
      onPress={() => onPress?.()}
      style={[styles.round, selected && styles.selected, style]}
      {...props}
    >
      <Icon size={size.icon} color={colors[selected ? 'accent' : tone]} />
      {count > 0 && <CountPill count={count} style={styles.count} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  large: { minHeight: size.button, paddingHorizontal: space.lg },
  small: { paddingHorizontal: space.md },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  content: { ...layout.row, justifyContent: 'center' },
  round: {
    ...layout.center,
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: tint(colors.magenta, 0.2) },
  count: { position: 'absolute', top: -space.xxs, right: -space.xxs },
});
