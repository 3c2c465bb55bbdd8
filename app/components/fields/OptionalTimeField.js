import Hourglass from 'lucide-react-native/icons/hourglass';
import { Card, FormError, Toggle } from '../ui';
import { DateTimeField } from './DateTimeField';

/** A wall-clock time or null. Its switch, `toggle`, starts it at `suggested`. */
export function OptionalTimeField({ toggle, suggested, ...field }) {
  const isSet = field.value !== null;
  return (
    <>
      <Card flush>
        <Toggle
          icon={Hourglass}
          value={isSet}
          onChange={(on) => field.onChange(on ? suggested : null)}
          {...toggle}
        />
      </Card>
      {isSet ? <DateTimeField {...field} /> : <FormError message={field.error} />}
    </>
  );
}
