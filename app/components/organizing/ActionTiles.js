import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { Tap, Text, useIsNarrow } from '../ui';

/** Those of the actions that are offered, three to a line. */
export function ActionTiles({ actions }) {
  const cramped = useIsNarrow();
  return (
    <View style={styles.tiles}>
      {actions.filter(Boolean).map(({ icon: Icon, label, tone, onPress, ...props }) => (
        <Tap
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, cramped && layout.wholeLine]}
          {...props}
        >
          <Icon size={size.icon} color={colors[tone ?? 'accent']} />
          <Text variant="small" center>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    ...layout.center,
    flexGrow: 1,
    width: '30%',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
});
