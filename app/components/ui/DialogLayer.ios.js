import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

/** Not a `Modal`: one that closes together with the sheet beneath it leaves iOS frozen. */
export function DialogLayer({ label, onClose, children }) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  // React Native's View does not pass `aria-modal` on to iOS.
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
