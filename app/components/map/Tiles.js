import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme';
import { Text } from '../ui';
import { tilesOf } from './projection';

const addressOf = (template, tile) =>
  template.replace(/\{([zxys])\}/g, (_, part) => (part === 's' ? 'a' : tile[part]));

/** The ground of a map, from the operator's tile server. */
export function Tiles({ view, url, credit }) {
  return (
    <View style={styles.ground}>
      {tilesOf(view).map((tile) => {
        const source = addressOf(url, tile);
        return (
          <Image
            key={source}
            source={source}
            accessibilityLabel=""
            style={[styles.tile, tile.frame]}
          />
        );
      })}
      {credit ? (
        <Text variant="caption" color="muted" style={styles.credit}>
          {credit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tile: { position: 'absolute' },
  credit: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: space.sm,
    backgroundColor: colors.page,
  },
});
