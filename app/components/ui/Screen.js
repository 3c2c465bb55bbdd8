import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, layout, space } from '../../styles/theme';
import { useFrameTop } from './AppFrame';

/** A page: a header, a body that stays clear of the keyboard and the home bar, a pinned footer. */
export function Screen({ header, footer, scroll = true, tab, onRefresh, children }) {
  const { bottom } = useSafeAreaInsets();
  const frameTop = useFrameTop();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={frameTop}
      style={styles.page}
    >
      {header}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? <View style={layout.footer}>{footer}</View> : null}
      {!tab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
