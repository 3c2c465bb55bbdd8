import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { colors, hues, layout, radius, space } from '../../styles/theme';
import { Picture } from './Cover';
import { Text } from './Text';

const SHADES = Object.values(hues);
const STACKED = 4;

const shadeOf = (name) =>
  SHADES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % SHADES.length];

/** A person's photo, or their initial. It is decoration: their name belongs in text beside it. */
export function Avatar({ person, size = 40, ring, style }) {
  const name = person?.displayName ?? '';
  const disc = { width: size, height: size, backgroundColor: name ? shadeOf(name) : colors.fill };
  const letter = { fontSize: size * 0.42, lineHeight: size * 0.56 };
  return (
    <View aria-hidden style={[styles.avatar, disc, ring && styles.ring, style]}>
      {name ? (
        <Text variant="rowTitle" color="onBright" allowFontScaling={false} style={letter}>
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <User size={size / 2} color={colors.muted} />
      )}
      {person?.photoUrl && (
        <Picture url={person.photoUrl} box={disc} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export function AvatarStack({ people, total = people.length }) {
  const shown = people.slice(0, STACKED);
  return (
    <View style={styles.stack}>
      {shown.map((person, index) => (
        <Avatar
          key={index}
          person={person}
          size={28}
          style={[styles.stacked, index > 0 && styles.overlapping]}
        />
      ))}
      {total > shown.length && (
        <Text variant="small" color="muted" style={styles.rest}>
          +{total - shown.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...layout.center, borderRadius: radius.pill, overflow: 'hidden' },
  ring: { borderWidth: 2, borderColor: colors.magenta },
  stack: { flexDirection: 'row', alignItems: 'center' },
  stacked: { borderWidth: 2, borderColor: colors.page },
  overlapping: { marginLeft: -space.xs },
  rest: { marginLeft: space.xxs },
});
