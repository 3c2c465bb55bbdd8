import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useOverlayStore } from '../../stores/overlays';
import { colors, glow, layout, radius, size, space } from '../../styles/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

const ICONS = { success: CircleCheck, danger: CircleAlert };
const ABOVE_FOOTER = 96;

function Toast({ notice }) {
  const { message, tone, action } = notice;
  const { bottom } = useSafeAreaInsets();
  const Icon = ICONS[tone] ?? Info;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(hideToast, notice.duration);
    return () => clearTimeout(timer);
  }, [notice]);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      role="alert"
      style={[styles.toast, { bottom: bottom + ABOVE_FOOTER, borderColor: colors[tone] }]}
    >
      <View style={styles.message}>
        <Icon size={size.icon} color={colors[tone]} />
        <Text variant="label" style={layout.fill}>
          {message}
        </Text>
      </View>
      {action && <Button small kind="ghost" label={action.label} onPress={act} />}
    </View>
  );
}

/** Draws the current dialog and toast. A sheet covers the app, so it holds one of these too. */
export function Overlays() {
  const id = useId();
  const { question, notice, hosts } = useOverlayStore();

  useEffect(() => {
    const update = (change) => useOverlayStore.setState((now) => ({ hosts: change(now.hosts) }));
    update((all) => [...all, id]);
    return () => update((all) => all.filter((host) => host !== id));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {notice && <Toast notice={notice} />}
      {question && <Dialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    position: 'absolute',
    left: space.md,
    right: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: glow.raised,
    pointerEvents: 'box-none',
  },
  message: { ...layout.row, flex: 1, padding: space.md, pointerEvents: 'none' },
});
