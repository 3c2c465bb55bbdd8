import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { Field } from '../ui';
import { ClockInput } from './ClockInput';

/** A wall-clock time, such as "2027-03-10T19:00". */
export function DateTimeField({ label, value, onChange, error, hint }) {
  const { t } = useTranslation('events');
  const [date, time] = value.split('T');
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={layout.wrap}>
        <View style={layout.grow}>
          <ClockInput
            mode="date"
            label={t('fields.date', { label })}
            value={date}
            onChange={(picked) => onChange(`${picked}T${time}`)}
          />
        </View>
        <View style={layout.grow}>
          <ClockInput
            mode="time"
            label={t('fields.time', { label })}
            value={time}
            onChange={(picked) => onChange(`${date}T${picked}`)}
          />
        </View>
      </View>
    </Field>
  );
}
