import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, size, space } from '../../styles/theme';
import { formatWhen } from '../../utils/dates';
import { choicesOf } from '../events/choices';
import { myState } from '../events/describe';
import { RowNo, RowYes } from '../events/RowAnswers';
import { InfoLine, Tag, Tap, Text, useIsNarrow, useTextScale } from '../ui';

const ANSWER_WIDTH = 92;

/** It has its own answers, or the nearest Can't go would be that of the following week. */
export function NextGame({ event, isMoving }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const now = useNow();
  const { id, title, venueLabel, startsAt } = event;
  const heading = t(now < Date.parse(startsAt) ? 'next.ahead' : 'next.underWay');
  const when = formatWhen(event, now);
  const state = myState(event, now);
  const isNarrow = useIsNarrow();
  const width = ANSWER_WIDTH * useTextScale();
  const { yes, no } = choicesOf(event, {}, now);
  const isBeside = no && !yes && !isNarrow;
  const answering = { event, title: heading };
  return (
    <View style={styles.card}>
      <Tap
        label={t('next.label', { heading, title, when, place: venueLabel, state: state.label })}
        style={styles.main}
        onPress={() => navigation.navigate('Event', { eventId: id })}
      >
        <View style={[styles.line, styles.apart]}>
          <Text variant="small" color="accent">
            {heading}
          </Text>
          <Tag {...state} />
        </View>
        <View
          style={[
            styles.facts,
            isBeside && { marginRight: width, minHeight: size.target + space.xxs },
          ]}
        >
          <Text variant="rowTitle" numberOfLines={isNarrow ? 4 : 2}>
            {title}
          </Text>
          <View style={styles.line}>
            <InfoLine icon={CalendarDays} text={when} color="text" />
            <InfoLine icon={MapPin} text={venueLabel} color="text" lines={3} />
          </View>
        </View>
      </Tap>
      {no ? (
        <View
          key={id}
          style={[
            isBeside ? [styles.beside, { width }] : styles.beneath,
            isMoving && styles.moving,
          ]}
        >
          {yes ? <RowYes answer={yes} now={now} {...answering} /> : null}
          <RowNo answer={no} {...answering} />
        </View>
      ) : null}
    </View>
  );
}

const INSET = space.md + 2;

const styles = StyleSheet.create({
  card: { backgroundColor: colors.selected },
  main: { paddingVertical: space.xs, paddingHorizontal: INSET },
  facts: { gap: 2 },
  line: { ...layout.wrap, rowGap: 2 },
  apart: { justifyContent: 'space-between' },
  // Over the card's own target, since one button cannot hold another.
  beside: { position: 'absolute', right: space.sm, bottom: space.xs },
  beneath: { ...layout.wrap, paddingHorizontal: INSET, paddingBottom: space.xs },
  moving: { pointerEvents: 'none' },
});
