import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tint } from '../../styles/theme';
import { formatDay, formatSpan } from '../../utils/dates';
import { money } from '../../utils/money';
import { Avatar, Cover, IconDisc, Tag, Tap, Text } from '../ui';

function costOf({ priceCents, venueFeeCents, currency }, t) {
  if (priceCents > 0) return money(priceCents, currency);
  return venueFeeCents > 0
    ? t('cost.atVenue', { price: money(venueFeeCents, currency) })
    : t('cost.free');
}

/** The top of an event's screen: what, whose and when. */
export function EventIntro({ event, now }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  return (
    <>
      <Cover
        url={event.groupCoverUrl}
        activityType={event.activityType}
        height={120}
        style={styles.cover}
      >
        <View style={styles.cost}>
          <Tag label={costOf(event, t)} tone="success" />
        </View>
      </Cover>
      <Text variant="title">{event.title}</Text>
      <Tap
        onPress={() => navigation.navigate('Group', { groupId: event.groupId })}
        style={styles.host}
      >
        <Avatar
          ring
          size={44}
          person={{ displayName: event.hostName, photoUrl: event.hostPhotoUrl }}
        />
        <View style={layout.fill}>
          <Text variant="label" color="accent">
            {event.groupName}
          </Text>
          <Text variant="small" color="muted">
            {t('hostedBy', { name: event.hostName })}
          </Text>
        </View>
      </Tap>
      <View style={styles.capsule}>
        <IconDisc icon={CalendarDays} />
        <View style={layout.fill}>
          <Text variant="strong">{formatDay(event.startsAt, event.utcOffsetMinutes, now)}</Text>
          <Text variant="detail" color="muted">
            {formatSpan(event)}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.lg },
  host: { ...layout.row, gap: space.sm },
  capsule: {
    ...layout.between,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
    backgroundColor: tint(colors.orchid, 0.1),
  },
  cost: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: space.xs,
    backgroundColor: colors.page,
  },
});
