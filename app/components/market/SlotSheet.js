import { WEEK } from '@activity-group-events/core/time.js';
import { useTranslation } from 'react-i18next';
import { useCancelSlot, useSlotForm } from '../../hooks/market/useExperiences';
import { wallClock } from '../../utils/dates';
import { readCount } from '../../utils/numbers';
import { daysAhead, shiftWallClock } from '../../utils/wallClock';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../fields/FormSheet';
import { TextField } from '../ui';
import { EndButton } from './EndButton';

const startOf = (slot) => wallClock(slot.startsAt, slot.utcOffsetMinutes);

/** Edits `slot`, or adds one, by default like the last and a week after it. */
export function SlotSheet({ experience, slot, onClose }) {
  const { t } = useTranslation('market');
  const last = experience.slots.at(-1);
  const suggested = last ? shiftWallClock(startOf(last), WEEK) : daysAhead(7);
  const isGroup = experience.format === 'group';
  const form = useSlotForm(experience, {
    item: slot,
    values: {
      startsAt: slot ? startOf(slot) : suggested,
      capacity: String((slot ?? last)?.capacity ?? ''),
    },
    toInput: ({ startsAt, capacity }) => ({
      startsAt,
      capacity: isGroup ? readCount(capacity) : 1,
    }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={t(slot ? 'slots.edit' : 'slots.add')} form={form} onClose={onClose}>
      <DateTimeField
        label={t('events:form.starts')}
        hint={t('form.venueTime')}
        {...form.field('startsAt')}
      />
      {isGroup && (
        <TextField
          label={t('events:form.capacity')}
          inputMode="numeric"
          {...form.field('capacity')}
        />
      )}
      {slot && (
        <EndButton
          useEnd={useCancelSlot}
          item={{ ...slot, currency: experience.currency }}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
