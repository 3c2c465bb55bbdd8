import { StyleSheet, View } from 'react-native';
import { colors, gradients, layout, radius, space } from '../../styles/theme';
import { Gradient } from './Gradient';
import { Tap } from './Tap';
import { Text } from './Text';

const RIM = 1.5;

export function Card({ rim, flush, style, children }) {
  const body = (
    <View style={[styles.card, rim ? styles.inRim : styles.plain, !flush && styles.padded, style]}>
      {children}
    </View>
  );
  if (!rim) return body;
  return (
    <Gradient diagonal colors={gradients.rim} style={styles.rim}>
      {body}
    </Gradient>
  );
}

export function Section({ title, action, children }) {
  return (
    <View style={layout.stack}>
      <View style={styles.head}>
        <Text variant="subheading" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </Text>
        {action && (
          <Tap online={action.online} onPress={() => action.onPress()} style={layout.center}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, overflow: 'hidden' },
  plain: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.faint },
  padded: { padding: space.md, gap: space.sm },
  rim: { padding: RIM, borderRadius: radius.xl },
  inRim: { borderRadius: radius.xl - RIM },
  head: { ...layout.between, flexWrap: 'wrap', rowGap: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
});
