import { cancellation } from '@activity-group-events/core/schemas/events.js';
import { useTranslation } from 'react-i18next';
import { useEventWrites } from '../../hooks/events/useEventWrites';
import { useForm } from '../../hooks/useForm';
import { goBack } from '../../services/navigation';
import { FormSheet } from '../fields/FormSheet';
import { Note, TextField, toast } from '../ui';
import { ScopeField } from './EventFields';

export function DeleteEventSheet({ event, onClose }) {
  const { t } = useTranslation('events');
  const hasPeople = event.rsvpCount + event.waitlistCount > 0;
  const { callOff } = useEventWrites();
  const form = useForm({
    schema: cancellation,
    initial: { note: '', scope: 'this' },
    async onSubmit(body) {
      await callOff(event, body, form.values.scope);
      onClose();
      if (!hasPeople) goBack();
      toast(t('delete.done', { title: event.title }));
    },
  });
  const withLater = form.values.scope === 'following';
  const effects = [
    withLater ? 'later' : hasPeople ? 'withPeople' : 'empty',
    (withLater || hasPeople) && event.priceCents > 0 && 'refunds',
    event.seriesId && 'members',
    'final',
  ];
  return (
    <FormSheet
      kind="danger"
      title={t('delete.title')}
      form={form}
      submitLabel={t('delete.confirm')}
      onClose={onClose}
    >
      <Note>
        {effects
          .filter(Boolean)
          .map((name) => t(`delete.${name}`))
          .join(' ')}
      </Note>
      {event.seriesId ? <ScopeField form={form} /> : null}
      {hasPeople || event.seriesId ? (
        <TextField label={t('form.note')} {...form.field('note')} />
      ) : null}
    </FormSheet>
  );
}
