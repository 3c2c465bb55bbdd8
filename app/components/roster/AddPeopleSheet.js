import { rosterAdditions } from '@activity-group-events/core/schemas/events.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addSeveral, bringIn } from '../../hooks/events/useRoster';
import { useForm } from '../../hooks/useForm';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { windowAt } from '../events/describe';
import { Button, FormError, Note, Sheet, Stepper, toast } from '../ui';
import { PeoplePicker } from './PeoplePicker';
import { WhoseSpot } from './WhoseSpot';

const pluck = (people, name) => people.map((person) => person[name]).filter(Boolean);

const toInput = ({ people }) => ({
  userIds: pluck(people, 'userId'),
  guestNames: pluck(people, 'guestName'),
});

/** "3 added" or "3 added · 1 on the waitlist". */
function describeAdded(entries, t) {
  const count = entries.filter(({ status }) => status === 'waitlist').length;
  const parts = [
    t('add.done', { count: entries.length }),
    count > 0 && t('add.waiting', { count }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Adds members and guests: through the same line as everyone else, or from the start as walk-ups. */
export function AddPeopleSheet({ event, now, onClose }) {
  const { t } = useTranslation('roster');
  const [spotless, setSpotless] = useState(null);
  const form = useForm({
    schema: rosterAdditions,
    initial: { people: [], plusOnes: 0 },
    toInput,
    async onSubmit(body) {
      const { people, plusOnes } = form.values;
      const alone = people.length === 1 && { ...people[0], plusOnes };
      try {
        const entries = alone ? [await bringIn(event, alone)] : await addSeveral(event, body);
        toast(describeAdded(entries, t));
        onClose();
      } catch (error) {
        if (error.code !== 'full') throw error;
        if (!alone) throw new Error(t('add.oneAtATime'), { cause: error });
        setSpotless(alone);
      }
    },
  });
  const { people } = form.values;
  const hasStarted = windowAt(event, now) === 'started';

  // The same sheet goes on, since iOS cannot swap one modal for another.
  if (spotless) {
    return (
      <Sheet open title={t('letIn.whose', { name: spotless.displayName })} onClose={onClose}>
        <WhoseSpot event={event} person={spotless} onDone={onClose} />
      </Sheet>
    );
  }

  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      {people.length === 1 && event.maxPlusOnes > 0 && (
        <Stepper label={t('add.plusOnes')} max={event.maxPlusOnes} {...form.field('plusOnes')} />
      )}
      {!form.errors.people && <FormError message={form.error} />}
      <Button
        online
        label={t('add.confirm', { count: people.length })}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet open title={t('add.title')} footer={footer} onClose={close}>
      {event.priceCents > 0 && <Note>{t('add.unpaid')}</Note>}
      {hasStarted && <Note>{t('add.walkUps')}</Note>}
      <PeoplePicker event={event} hasStarted={hasStarted} {...form.field('people')} />
    </Sheet>
  );
}
