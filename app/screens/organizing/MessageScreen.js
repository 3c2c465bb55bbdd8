import { eventMessage } from '@activity-group-events/core/schemas/events.js';
import { useTranslation } from 'react-i18next';
import { titleWithDay } from '../../components/events/describe';
import { EditForm } from '../../components/fields/EditForm';
import { OrganizedEvent } from '../../components/organizing/OrganizedEvent';
import { ChipGroup, Note, TextField, toast } from '../../components/ui';
import { useEventWrites } from '../../hooks/events/useEventWrites';
import { useClose } from '../../hooks/useClose';
import { useForm } from '../../hooks/useForm';
import { serverNow } from '../../stores/clock';

function MessageForm({ event }) {
  const { t } = useTranslation('organizing');
  const { message } = useEventWrites();
  const { rsvpCount, waitlistCount, askedCount = 0 } = event;
  const close = useClose();
  const form = useForm({
    guard: true,
    schema: eventMessage,
    initial: { body: '', to: rsvpCount > 0 ? 'going' : 'all' },
    async onSubmit(body) {
      await message(event, body);
      toast(t('message.sent'));
      close();
    },
  });
  const counts = { going: rsvpCount, waiting: waitlistCount + askedCount, all: undefined };
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    label: t(`message.${value}`, { count }),
  }));

  return (
    <EditForm
      title={t('message.title')}
      subtitle={titleWithDay(event, serverNow())}
      form={form}
      submitLabel={t('message.send')}
    >
      {event.status === 'cancelled' && form.values.to === 'all' ? (
        <Note>{t('message.allHadBeenOn')}</Note>
      ) : (
        <ChipGroup label={t('message.to')} options={options} {...form.field('to')} />
      )}
      <TextField
        multiline
        autoFocus
        label={t('message.body')}
        placeholder={t('message.example')}
        hint={t('message.hint')}
        {...form.field('body')}
      />
    </EditForm>
  );
}

export function MessageScreen({ route }) {
  const { t } = useTranslation('organizing');
  return (
    <OrganizedEvent eventId={route.params.eventId} title={t('message.title')}>
      {(event) => <MessageForm event={event} />}
    </OrganizedEvent>
  );
}
