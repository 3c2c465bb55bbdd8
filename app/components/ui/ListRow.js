import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { useIsNarrow, useTextScale } from './Narrow';
import { Tag } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';

const INSET = 18;
const SIDE = 92;
// With less room than this a second fact would be a stub, and so takes a line of its own.
const SECOND_FACT = 88;

/** Stands above rows, in line with their text. */
export const ListHeading = (props) => (
  <Text variant="subheading" role="heading" aria-level={2} style={styles.heading} {...props} />
);

export function InfoLine({ icon: Icon, text, color = 'muted', lines }) {
  return (
    <View style={styles.line}>
      {Icon && <Icon size={size.iconSmall} color={colors[color === 'muted' ? 'orchid' : color]} />}
      <Text variant="small" color={color} numberOfLines={lines} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** An activity's icon or, given a `value` and its `caption`, a yellow countdown. `low` above a button. */
export function Tile({ activityType, icon, value, caption, low }) {
  const activity = activityOf(activityType);
  const Icon = icon ?? activity.icon;
  const color = value == null ? activity.color : colors.warning;
  return (
    <View
      style={[
        styles.tile,
        low && styles.low,
        { backgroundColor: tint(color, 0.12), borderColor: tint(color, 0.3) },
      ]}
    >
      {value == null ? (
        <Icon size={low ? 24 : 28} color={color} strokeWidth={1.75} />
      ) : (
        <Text variant="rowTitle" color="warning" numberOfLines={1} allowFontScaling={false}>
          {value}
        </Text>
      )}
      {caption ? (
        <Text variant="caption" color="warning" numberOfLines={1} allowFontScaling={false}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** One fact, or several side by side, of which the last gives way. */
function Facts({ line, lines }) {
  const least = SECOND_FACT * useTextScale();
  if (!Array.isArray(line)) return <InfoLine lines={lines} {...line} />;
  const [first, second] = line;
  return (
    <View style={styles.facts}>
      <InfoLine {...first} />
      {second ? (
        <View style={[styles.secondFact, lines === 1 && { flexBasis: least }]}>
          <InfoLine lines={lines} {...second} />
        </View>
      ) : null}
    </View>
  );
}

/**
 * A row of any list. `upper` and `lower` are buttons at its right, the upper in place of the tile.
 * A `link` and an `action` each add a line beneath it.
 */
export function ListRow({
  title,
  struck,
  brief,
  overline,
  lines = [],
  tag,
  tags = [tag],
  activityType,
  tile = <Tile activityType={activityType} />,
  mine,
  upper,
  lower,
  link,
  action,
  onPress,
}) {
  const cramped = useIsNarrow();
  const sideWidth = SIDE * useTextScale();
  const hasButtons = Boolean(upper || lower);
  const hasSide = hasButtons && !cramped;
  const shownTags = tags.filter(Boolean);
  return (
    <View style={[styles.row, mine && styles.mine]}>
      <View>
        <Tap onPress={() => onPress()} style={[styles.main, brief && styles.brief]}>
          <View style={[styles.text, hasSide && { marginRight: sideWidth }]}>
            {overline ? (
              <Text variant="small" color="accent" numberOfLines={cramped ? 2 : 1}>
                {overline}
              </Text>
            ) : null}
            <Text
              variant="rowTitle"
              color={struck ? 'muted' : 'text'}
              numberOfLines={cramped ? 4 : 2}
              style={struck && styles.struck}
            >
              {title}
            </Text>
            {lines.filter(Boolean).map((line, index) => (
              <Facts key={index} line={line} lines={cramped ? 4 : Array.isArray(line) ? 1 : 2} />
            ))}
            {shownTags.length > 0 && (
              <View style={styles.status}>
                {shownTags.map((each) => (
                  <View key={each.label} style={layout.shrink}>
                    <Tag {...each} />
                  </View>
                ))}
              </View>
            )}
          </View>
          {!hasButtons && !cramped && tile}
        </Tap>
        {hasSide && (
          <View style={[styles.side, { width: sideWidth }]}>
            <View style={upper ? styles.slot : styles.tileSlot}>{upper || tile}</View>
            <View style={styles.slot}>{lower || null}</View>
          </View>
        )}
      </View>
      {link ? <View style={styles.link}>{link}</View> : null}
      {hasButtons && cramped && (
        <View style={styles.action}>
          <View style={styles.half}>{upper || null}</View>
          <View style={styles.half}>{lower || null}</View>
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
      {mine ? <View style={styles.accent} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  heading: { marginTop: space.md, marginBottom: space.xs, marginHorizontal: INSET },
  mine: { backgroundColor: colors.card },
  accent: { ...StyleSheet.absoluteFill, width: 3, backgroundColor: colors.magenta },
  facts: { ...layout.wrap, rowGap: 2 },
  secondFact: { ...layout.shrink, flexGrow: 1 },
  main: { ...layout.between, minHeight: 119, paddingHorizontal: INSET, paddingVertical: space.sm },
  brief: { minHeight: 107, paddingVertical: space.xs },
  text: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  line: { ...layout.row, gap: 6, maxWidth: '100%' },
  status: { ...layout.wrap, gap: space.xxs, marginTop: space.xxs },
  // Over the row's own target, since one button cannot hold another.
  side: {
    position: 'absolute',
    top: 0,
    right: space.sm,
    bottom: 0,
    justifyContent: 'center',
    gap: space.xxs,
    pointerEvents: 'box-none',
  },
  slot: { flexDirection: 'row', minHeight: size.target, pointerEvents: 'box-none' },
  tileSlot: { alignItems: 'center', pointerEvents: 'none' },
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: SIDE },
  link: { alignItems: 'flex-start', marginTop: -space.sm, paddingHorizontal: INSET },
  action: { ...layout.wrap, paddingHorizontal: INSET, paddingBottom: space.sm },
  low: { height: size.target },
  tile: { ...layout.center, width: 60, height: 60, borderWidth: 1, borderRadius: radius.sm },
});
