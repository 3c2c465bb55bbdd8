import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import { titleWithDay } from '../events/describe';
import { Button, Tap } from '../ui';
import { Summary } from './NextDate';
import { titleWithTime } from './describe';
import { useDateActions } from './useDateActions';

/** A date in an organizer's long list: it opens the event, with its roster a tap away. */
export function OrganizedRow({ event, now }) {
  const { t } = useTranslation('organizing');
  const navigation = useNavigation();
  const { roster, restore } = useDateActions(event, now);
  const { label, online, disabled, onPress } = restore ?? roster;
  return (
    <View style={styles.row}>
      <Tap
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        style={[layout.fill, styles.text]}
      >
        <Summary overline={titleWithTime(event)} variant="label" date={event} now={now} />
      </Tap>
      <Button
        small
        kind={restore ? 'success' : 'quiet'}
        label={label}
        aria-label={t('action.of', { action: label, date: titleWithDay(event, now) })}
        online={online}
        disabled={disabled}
        onPress={onPress}
        style={layout.shrink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.listRow, ...layout.between },
  text: { justifyContent: 'center', gap: space.xxs },
});
