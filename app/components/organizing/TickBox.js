import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, layout, size, space } from '../../styles/theme';

/** Filled when ticked, so that it reads at arm's length and in sunlight. */
export const TickBox = ({ ticked }) => (
  <View style={[styles.box, ticked && styles.ticked]}>
    {ticked ? <Check size={size.iconSmall} strokeWidth={4} color={colors.onBright} /> : null}
  </View>
);

const styles = StyleSheet.create({
  box: {
    ...layout.center,
    width: space.xl,
    height: space.xl,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.muted,
  },
  ticked: { borderColor: colors.success, backgroundColor: colors.success },
});
