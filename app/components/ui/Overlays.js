import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { hideToast, useOverlayStore } from '../../stores/overlays';
import { colors, glow, layout, radius, size, space } from '../../styles/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

const ICONS = { success: CircleCheck, danger: CircleAlert };

function Toast({ notice }) {
  const { message, tone, action } = notice;
  const Icon = ICONS[tone] ?? Info;

  useEffect(() => void AccessibilityInfo.announceForAccessibility(notice.message), [notice]);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { borderColor: colors[tone] }]}>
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

/**
 * Draws the current dialog, and the toast with any other `children` at `bottom`, away from titles and
 * tabs. A sheet covers the app, so it holds one of these too.
 */
export function Overlays({ bottom, children }) {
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
      <View style={[styles.notices, { bottom }]}>
        {children}
        {notice && <Toast notice={notice} />}
      </View>
      {question && <Dialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.xs,
    marginBottom: space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    ...layout.row,
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: glow.raised,
    pointerEvents: 'box-none',
  },
  message: { ...layout.row, flex: 1, padding: space.md, pointerEvents: 'none' },
});
