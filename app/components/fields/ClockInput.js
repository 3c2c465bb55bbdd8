import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, View } from 'react-native';
import { colors, layout } from '../../styles/theme';
import { formatDate, formatTime } from '../../utils/dates';
import { Button } from '../ui';

// The pickers work in the device's zone. Noon, and a day in mid-January, avoid its clock changes.
const MODES = {
  date: {
    toText: (day) => `${day}T12:00:00`,
    pattern: 'yyyy-MM-dd',
    show: (instant) => formatDate(instant, 0),
  },
  time: {
    toText: (time) => `2001-01-15T${time}:00`,
    pattern: 'HH:mm',
    show: (instant) => formatTime(instant, 0),
  },
};

/** The system's picker for a `date` ("2027-03-10") or a `time` ("19:00"). */
export function ClockInput({ mode, label, value, onChange }) {
  const { toText, pattern, show } = MODES[mode];
  const picker = {
    mode,
    value: new Date(toText(value)),
    onValueChange: (_event, picked) => onChange(format(picked, pattern)),
  };
  if (Platform.OS === 'ios') {
    return (
      <View style={layout.row}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          accessibilityLabel={label}
        />
      </View>
    );
  }
  const shown = show(`${toText(value)}Z`);
  return (
    <Button
      kind="quiet"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
