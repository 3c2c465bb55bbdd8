import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '../../styles/theme';

/** One line of chips, which scrolls sideways. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { ...layout.row, paddingHorizontal: space.md, paddingTop: space.xs },
});
