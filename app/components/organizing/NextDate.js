import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWatch } from '../../hooks/useSocket';
import { layout, space } from '../../styles/theme';
import { titleWithDay } from '../events/describe';
import { Card, IconButton, Tap, Text } from '../ui';
import { ActionTiles } from './ActionTiles';
import { summarize, titleWithTime } from './describe';
import { useDateActions } from './useDateActions';

export function Summary({ overline, variant, date, now }) {
  return (
    <>
      <Text variant="caption" color="accent" numberOfLines={1}>
        {overline}
      </Text>
      <Text variant={variant} color={date.status === 'cancelled' ? 'muted' : 'text'}>
        {summarize(date, now)}
      </Text>
    </>
  );
}

/** The date that a dashboard leads with. */
export function NextDateCard({ date, now }) {
  const navigation = useNavigation();
  const { roster, message, callOff, restore } = useDateActions(date, now);
  useWatch(`event:${date.id}`);
  return (
    <Card rim>
      <Tap onPress={() => navigation.navigate('Event', { eventId: date.id })} style={styles.text}>
        <Summary overline={titleWithTime(date)} variant="rowTitle" date={date} now={now} />
      </Tap>
      <ActionTiles actions={[roster, message, callOff ?? restore]} />
    </Card>
  );
}

/** The same in one line, which itself opens the roster. */
export function NextDateLine({ date, now }) {
  const { t } = useTranslation('organizing');
  const { roster, message, callOff, restore } = useDateActions(date, now);
  useWatch(`event:${date.id}`);
  return (
    <View style={styles.line}>
      <Tap onPress={() => roster.onPress()} style={[layout.fill, styles.text]}>
        <Summary
          overline={`${roster.label} · ${titleWithTime(date)}`}
          variant="small"
          date={date}
          now={now}
        />
      </Tap>
      {[message, callOff ?? restore].filter(Boolean).map((action) => (
        <IconButton
          key={action.label}
          {...action}
          label={t('action.of', { action: action.label, date: titleWithDay(date, now) })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.row, paddingVertical: space.xs, paddingHorizontal: space.md },
  text: { justifyContent: 'center', gap: 2 },
});
