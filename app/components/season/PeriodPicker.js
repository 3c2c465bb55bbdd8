import { BACKWARDS_PERIOD } from '@activity-group-events/core/schemas/season.js';
import { DAY_MS } from '@activity-group-events/core/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverNow } from '../../stores/clock';
import { layout } from '../../styles/theme';
import { dayKey } from '../../utils/dates';
import { ClockInput } from '../fields/ClockInput';
import { ChipGroup, Field } from '../ui';

const USUAL_DAYS = 90;
const CUSTOM = 'custom';

const daysAgo = (days) => dayKey(serverNow() - days * DAY_MS);

export const usualPeriod = () => ({ since: daysAgo(USUAL_DAYS) });

/** Calls `onChange({ since, until? })` with each period that is valid. It starts at `usualPeriod`. */
export function PeriodPicker({ onChange }) {
  const { t } = useTranslation('season', { keyPrefix: 'period' });
  const [choice, setChoice] = useState(USUAL_DAYS);
  const [days, setDays] = useState(() => ({ ...usualPeriod(), until: daysAgo(0) }));

  function pick(period) {
    setDays(period);
    if (period.since <= period.until) onChange(period);
  }

  function choose(chosen) {
    setChoice(chosen);
    if (chosen === CUSTOM) pick(days);
    else onChange({ since: daysAgo(chosen) });
  }

  const faults = days.until < days.since ? { until: BACKWARDS_PERIOD } : {};
  const options = [
    ...[30, USUAL_DAYS].map((count) => ({ value: count, label: t('days', { count }) })),
    { value: 365, label: t('year') },
    { value: CUSTOM, label: t('custom') },
  ];
  return (
    <View style={layout.stack}>
      <ChipGroup label={t('label')} options={options} value={choice} onChange={choose} />
      {choice === CUSTOM &&
        ['since', 'until'].map((name) => (
          <Field key={name} label={t(name)} error={faults[name]}>
            <ClockInput
              mode="date"
              label={t(name)}
              value={days[name]}
              onChange={(day) => pick({ ...days, [name]: day })}
            />
          </Field>
        ))}
    </View>
  );
}
