import { StyleSheet, View } from 'react-native';
import { colors, growth, layout, radius, space, tint } from '../../styles/theme';
import { Text } from './Text';

const MOST_COUNTED = 99;

export function Tag({ label, tone = 'accent', icon: Icon }) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(colors[tone], 0.12) }]}>
      {Icon && <Icon size={12} color={colors[tone]} />}
      <Text variant="tag" color={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

export function CountPill({ count, quiet, style }) {
  return (
    <View style={[styles.pill, quiet && styles.quietPill, style]}>
      <Text variant="caption" maxFontSizeMultiplier={growth.inBars}>
        {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
      </Text>
    </View>
  );
}

/** An icon on a disc of its own colour: a `tone`, or any `color`. */
export function IconDisc({ icon: Icon, tone = 'accent', color = colors[tone], size = 40 }) {
  const disc = { width: size, height: size, backgroundColor: tint(color, 0.15) };
  return (
    <View style={[styles.disc, disc]}>
      <Icon size={size / 2} color={color} />
    </View>
  );
}

export function ProgressBar({ value, tone = 'orchid', label, height = 6 }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.progress, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...layout.row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: space.xs,
  },
  pill: {
    ...layout.center,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  quietPill: { backgroundColor: colors.fill },
  disc: { ...layout.center, borderRadius: radius.pill },
  track: { borderRadius: radius.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  progress: { height: '100%', borderRadius: radius.pill },
});
