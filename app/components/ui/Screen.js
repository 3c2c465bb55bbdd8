import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useOverlayStore } from '../../stores/overlays';
import { colors, layout, space } from '../../styles/theme';
import { useFrameTop } from './AppFrame';

/** Tells its height while its screen is in front, so that toasts stay above it. */
function PinnedFooter({ children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useOverlayStore.setState({ footerHeight });
      return () => useOverlayStore.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
  const measure = ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height);
  return (
    <View style={layout.footer} onLayout={measure}>
      {children}
    </View>
  );
}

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
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      {!tab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
