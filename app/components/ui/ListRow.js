import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { AvatarStack } from './Avatar';
import { HiddenWhenNarrow, useIsNarrow } from './Narrow';
import { Tag } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';

const INSET = 18;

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

/** An activity's icon or, given a `value` and its `caption`, a yellow countdown. */
export function Tile({ activityType, icon, value, caption }) {
  const activity = activityOf(activityType);
  const Icon = icon ?? activity.icon;
  const color = value == null ? activity.color : colors.warning;
  return (
    <View
      style={[styles.tile, { backgroundColor: tint(color, 0.12), borderColor: tint(color, 0.3) }]}
    >
      {value == null ? (
        <Icon size={28} color={color} strokeWidth={1.75} />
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

export function ListRow({
  title,
  overline,
  lines = [],
  tag,
  tags = [tag],
  people = [],
  peopleTotal,
  activityType,
  tile,
  mine,
  action,
  onPress,
}) {
  const mostLines = useIsNarrow() ? 4 : 2;
  const shownTags = tags.filter(Boolean);
  return (
    <View style={[styles.row, mine && styles.mine]}>
      <Tap onPress={() => onPress()} style={[styles.main, action && styles.aboveAction]}>
        <View style={styles.text}>
          {overline ? (
            <Text variant="small" color="accent" numberOfLines={mostLines / 2}>
              {overline}
            </Text>
          ) : null}
          <Text variant="rowTitle" numberOfLines={mostLines}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <InfoLine key={index} lines={mostLines} {...line} />
          ))}
          {shownTags.length + people.length > 0 && (
            <View style={styles.status}>
              {shownTags.map((each) => (
                <View key={each.label} style={layout.shrink}>
                  <Tag {...each} />
                </View>
              ))}
              {people.length > 0 && <AvatarStack people={people} total={peopleTotal} />}
            </View>
          )}
        </View>
        <HiddenWhenNarrow>{tile ?? <Tile activityType={activityType} />}</HiddenWhenNarrow>
      </Tap>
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
  main: { ...layout.between, minHeight: 120, padding: INSET },
  aboveAction: { minHeight: size.target, paddingBottom: space.sm },
  text: { flex: 1, gap: space.xxs },
  line: { ...layout.row, gap: 6, maxWidth: '100%' },
  status: { ...layout.wrap, marginTop: space.xxs },
  action: { ...layout.wrap, paddingHorizontal: INSET, paddingBottom: space.md },
  tile: { ...layout.center, width: 60, height: 60, borderWidth: 1, borderRadius: radius.sm },
});
