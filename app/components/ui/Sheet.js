import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { bottomSheet, gestureHandler, withGestures } from '../gestures';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { Text } from './Text';

const HANDLE_HEIGHT = 24;
const ROOM_FOR_TOAST = 120;
const SLIDE = { duration: 250 };

// The library's own handle and background each announce themselves as a slider.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

function Panel({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(1);
  const maxHeight = room - top - size.target - HANDLE_HEIGHT;
  // Above the sheet where there is room, and otherwise over its body.
  const toastBottom =
    maxHeight - height > ROOM_FOR_TOAST ? height + HANDLE_HEIGHT : bottom + ROOM_FOR_TOAST;
  const sheet = useRef(null);
  const BottomSheet = bottomSheet().default;

  // `onClose` may ask about unsaved input, and leave the sheet open.
  async function draggedShut() {
    await onClose();
    sheet.current?.snapToIndex(0);
  }

  return (
    <View style={layout.column} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      {room > 0 && (
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={[height + HANDLE_HEIGHT]}
          enableDynamicSizing={false}
          enablePanDownToClose
          // Otherwise it is padded below the window, which a browser scrolls up to show a field.
          overDragResistanceFactor={0}
          // Dragging is left to the sliders, maps and lists inside.
          enableContentPanningGesture={false}
          animationConfigs={SLIDE}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={draggedShut}
        >
          <View
            style={[styles.panel, { maxHeight, paddingBottom: bottom }]}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.head}>
              <Text variant="heading" numberOfLines={3} style={layout.fill}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={layout.footer}>{footer}</View> : null}
          </View>
        </BottomSheet>
      )}
      <Overlays bottom={toastBottom} />
    </View>
  );
}

/** A bottom sheet. The modal round it holds the focus, and closes on Escape and Android's Back. */
export const Sheet = withGestures(function Sheet({ open, ...props }) {
  if (!open) return null;
  const { GestureHandlerRootView } = gestureHandler();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <Panel {...props} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
});

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  handle: { ...layout.center, height: HANDLE_HEIGHT },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  // Out of the flow, so that it is measured at its own height and not the sheet's.
  panel: { position: 'absolute', top: 0, left: 0, right: 0 },
  head: { ...layout.between, paddingHorizontal: space.lg, paddingBottom: space.xxs },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
