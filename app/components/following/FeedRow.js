import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';
import { dayKey, formatDay } from '../../utils/dates';
import { EventRow } from '../events/EventRow';
import { ListingRow } from '../market/ListingRow';
import { Button, Text } from '../ui';

/**
 * The items with a heading before each day's first. Days are the venues' own, so across time zones
 * one can come round twice. A listing may stay open after its start, and is then of no day.
 */
export function withDayHeadings(items, now) {
  let lastDay;
  return items.flatMap((item) => {
    const { itemType, itemId, startsAt, utcOffsetMinutes } = item;
    const isRunning = itemType === 'listing' && Date.parse(startsAt) < now;
    const day = isRunning ? 'running' : dayKey(startsAt, utcOffsetMinutes);
    if (day === lastDay) return [item];
    lastDay = day;
    const label = isRunning ? null : formatDay(startsAt, utcOffsetMinutes, now);
    return [{ itemType: 'heading', key: `before-${itemId}`, label }, item];
  });
}

function LaterDates({ event: { groupId, seriesId, title, laterDates } }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const dates = t('feed.laterDates', { count: laterDates });
  return (
    <Button
      small
      kind="ghost"
      icon={Repeat}
      label={dates}
      aria-label={t('feed.laterDatesOf', { dates, title })}
      onPress={() => navigation.navigate('EventDates', { groupId, seriesId })}
    />
  );
}

export function FeedRow({ item }) {
  const { t } = useTranslation('following');
  if (item.itemType === 'heading') {
    return (
      <Text variant="label" role="heading" aria-level={2} style={styles.day}>
        {item.label ?? t('feed.openNow')}
      </Text>
    );
  }
  const tags = item.isNew ? [{ label: t('feed.new'), tone: 'warning' }] : [];
  if (item.itemType === 'listing') return <ListingRow listing={item} tags={tags} />;
  const extraAction = item.laterDates > 0 && <LaterDates event={item} />;
  return <EventRow event={item} tags={tags} extraAction={extraAction} />;
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    backgroundColor: colors.surround,
  },
});
