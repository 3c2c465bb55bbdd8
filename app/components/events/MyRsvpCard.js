import { takesAsk } from '@activity-group-events/core/queue/admission.js';
import { rsvpChanges } from '@activity-group-events/core/schemas/events.js';
import { addMinutes, HOUR, latest } from '@activity-group-events/core/time.js';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { wallClock } from '../../utils/dates';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../fields/FormSheet';
import { Button, Card, LinkRow, Note, Stepper } from '../ui';
import { formatDeadlineOf, windowAt } from './describe';

const SUGGESTED_NOTICE = 2 * HOUR;

function CutOffSheet({ event, now, rsvp, onClose }) {
  const { t } = useTranslation('events');
  const { promoteUntil } = event.myRsvp;
  const suggested = latest(
    addMinutes(event.startsAt, -SUGGESTED_NOTICE),
    addMinutes(new Date(now).toISOString(), 15),
  );
  const form = useForm({
    schema: rsvpChanges,
    initial: { promoteUntil: wallClock(promoteUntil ?? suggested) },
    // Typed on the reader's own clock, so it goes as an instant.
    toInput: (values) => ({
      promoteUntil: values.promoteUntil && new Date(`${values.promoteUntil}:00`).toISOString(),
    }),
    onSubmit: (changes) => rsvp.saveOrThrow(changes).then(onClose),
  });
  const remove = promoteUntil && (
    <Button
      online
      kind="ghost"
      label={t('cutOff.remove')}
      onPress={() => rsvp.save({ promoteUntil: null }, { onSuccess: onClose })}
    />
  );
  return (
    <FormSheet
      title={t('cutOff.title')}
      form={form}
      submitLabel={t('cutOff.save')}
      belowSubmit={remove}
      onClose={onClose}
    >
      <Note>{t('cutOff.body')}</Note>
      <DateTimeField label={t('cutOff.label')} {...form.field('promoteUntil')} />
    </FormSheet>
  );
}

/** My plus-ones, before or after I RSVP, and while I wait my own cut-off. */
export function MyRsvpCard({ event, now, rsvp, plusOnes, onChangePlusOnes }) {
  const { t } = useTranslation('events');
  const [isSettingCutOff, setSettingCutOff] = useState(false);
  const { myRsvp, maxPlusOnes } = event;
  const window = windowAt(event, now);
  if (window === 'cancelled' || window === 'started' || (!myRsvp && window === 'closed'))
    return null;
  // An ask is for oneself alone.
  if (myRsvp ? myRsvp.status === 'asked' : window === 'not_open' && takesAsk(event, event))
    return null;
  const party = myRsvp?.plusOnes ?? plusOnes;
  const isFixed = myRsvp?.priceCents > 0;

  return (
    <>
      {Math.max(maxPlusOnes, party) > 0 && !(isFixed && party === 0) && (
        <Card>
          <Stepper
            online={Boolean(myRsvp)}
            label={t('plusOnes.label')}
            hint={t(isFixed ? 'plusOnes.fixed' : 'plusOnes.hint', { count: maxPlusOnes })}
            value={party}
            max={maxPlusOnes}
            disabled={isFixed || rsvp.busy}
            onChange={myRsvp ? (next) => rsvp.save({ plusOnes: next }) : onChangePlusOnes}
          />
        </Card>
      )}
      {myRsvp?.status === 'waitlist' && (
        <Card flush>
          <LinkRow
            online
            icon={AlarmClock}
            label={t('cutOff.title')}
            hint={
              myRsvp.promoteUntil
                ? t('cutOff.set', { time: formatDeadlineOf(event, myRsvp.promoteUntil, now) })
                : t('cutOff.unset')
            }
            onPress={() => setSettingCutOff(true)}
          />
          {isSettingCutOff && (
            <CutOffSheet
              event={event}
              now={now}
              rsvp={rsvp}
              onClose={() => setSettingCutOff(false)}
            />
          )}
        </Card>
      )}
    </>
  );
}
