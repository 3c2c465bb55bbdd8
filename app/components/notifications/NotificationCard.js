import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lookOf } from '../../constants/notificationLooks';
import { openNotification } from '../../services/notifications/reading';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { IconDisc, Note, HiddenWhenNarrow, Tap, Text } from '../ui';

export function NotificationCard({ notification, unread, now }) {
  const { t } = useTranslation('notifications');
  const { kind, title, body, createdAt, isOutdated } = notification;
  return (
    <Tap
      onPress={() => openNotification(notification)}
      style={[styles.card, unread && styles.unread]}
    >
      <HiddenWhenNarrow>
        <IconDisc {...lookOf(kind)} {...(isOutdated && { tone: 'muted' })} />
      </HiddenWhenNarrow>
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Note>{body}</Note>
        <Text variant="small" color={unread ? 'accent' : 'muted'}>
          {formatAgo(createdAt, now)}
        </Text>
      </View>
      {unread && <View accessible role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.between,
    alignItems: 'flex-start',
    marginHorizontal: space.md,
    marginTop: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.faint,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  unread: { borderColor: colors.hairline, backgroundColor: colors.selected },
  text: { flex: 1, gap: space.xxs },
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.xs,
    width: space.xs,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.magenta,
  },
});
