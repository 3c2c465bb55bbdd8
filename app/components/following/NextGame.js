import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, space } from '../../styles/theme';
import { formatWhen } from '../../utils/dates';
import { myState } from '../events/describe';
import { InfoLine, Tag, Tap, Text, useIsNarrow } from '../ui';

export function NextGame({ event }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const now = useNow();
  const { id, title, venueLabel, startsAt } = event;
  const heading = t(now < Date.parse(startsAt) ? 'next.ahead' : 'next.underWay');
  const when = formatWhen(event, now);
  const state = myState(event, now);
  return (
    <Tap
      label={t('next.label', { heading, title, when, place: venueLabel, state: state.label })}
      style={styles.card}
      onPress={() => navigation.navigate('Event', { eventId: id })}
    >
      <View style={[styles.line, styles.apart]}>
        <Text variant="small" color="accent">
          {heading}
        </Text>
        <Tag {...state} />
      </View>
      <Text variant="rowTitle" numberOfLines={useIsNarrow() ? 4 : 2}>
        {title}
      </Text>
      <View style={styles.line}>
        <InfoLine icon={CalendarDays} text={when} color="text" />
        <InfoLine icon={MapPin} text={venueLabel} color="text" lines={3} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md + 2,
    backgroundColor: colors.selected,
  },
  line: { ...layout.wrap, rowGap: 2 },
  apart: { justifyContent: 'space-between' },
});
