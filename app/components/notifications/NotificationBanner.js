import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { lookOf } from '../../constants/notificationLooks';
import { openNotification } from '../../services/notifications/reading';
import { hideBanner, useInboxStore } from '../../stores/inbox';
import { colors, glow, layout, radius, space } from '../../styles/theme';
import { IconButton, IconDisc, HiddenWhenNarrow, Tap, Text } from '../ui';

const SHOWN_MS = 8000;

/** Stands in for the system's banner where that is not allowed. */
export function NotificationBanner() {
  const { t } = useTranslation('notifications');
  const notification = useInboxStore((inbox) => inbox.banner);

  useEffect(() => {
    if (!notification) return undefined;
    AccessibilityInfo.announceForAccessibility(notification.title);
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;

  function open() {
    hideBanner();
    openNotification(notification);
  }

  return (
    <View role="log" aria-label={t('banner.label')} style={styles.banner}>
      <Tap onPress={open} style={styles.message}>
        <HiddenWhenNarrow>
          <IconDisc {...lookOf(notification.kind)} />
        </HiddenWhenNarrow>
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={2}>
            {notification.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {notification.body}
          </Text>
        </View>
      </Tap>
      <IconButton icon={X} label={t('banner.dismiss')} onPress={hideBanner} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.orchid,
    borderRadius: radius.md,
    backgroundColor: colors.selected,
    boxShadow: glow.raised,
  },
  message: { ...layout.between, flex: 1, padding: space.sm, paddingRight: 0 },
  close: { backgroundColor: colors.clear },
});
