import { partySize } from '@activity-group-events/core/queue/spots.js';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../locales/i18n';
import { layout } from '../../styles/theme';
import { formatDay } from '../../utils/dates';
import { money } from '../../utils/money';
import { Note, Text } from '../ui';

export const dayOf = (date, now) => formatDay(date.startsAt, date.utcOffsetMinutes, now);

/** "Five-a-side · party of 2". */
export const titleAndParty = (date) =>
  date.plusOnes > 0
    ? `${date.title} · ${i18n.t('season:party', { size: partySize(date) })}`
    : date.title;

/** One date of a balance. Its children stand at the right. */
export function OwedDate({ date, currency, children }) {
  const now = useNow();
  return (
    <View style={layout.between}>
      <View style={layout.fill}>
        <Text variant="strong">{dayOf(date, now)}</Text>
        <Note numberOfLines={2}>{titleAndParty(date)}</Note>
      </View>
      <Text variant="strong">{money(date.owesCents, currency)}</Text>
      {children}
    </View>
  );
}
