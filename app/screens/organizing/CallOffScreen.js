import { cancellation } from '@activity-group-events/core/schemas/events.js';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { titleWithDay, windowAt } from '../../components/events/describe';
import { ScopeField } from '../../components/events/EventFields';
import { EditForm } from '../../components/fields/EditForm';
import { isDeletedOutright } from '../../components/organizing/describe';
import { NoForm, OrganizedEvent } from '../../components/organizing/OrganizedEvent';
import { Text, TextField, toast } from '../../components/ui';
import { useEventWrites } from '../../hooks/events/useEventWrites';
import { useClose } from '../../hooks/useClose';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { goBack } from '../../services/navigation';

function effectsOf(event, withLater, now) {
  const hasPeople = !isDeletedOutright({ ...event, seriesId: null });
  return [
    withLater ? 'later' : hasPeople && 'withPeople',
    event.seriesId && 'members',
    (withLater || hasPeople) && event.priceCents > 0 && 'refunds',
    windowAt(event, now) === 'started' ? 'started' : 'undo',
  ].filter(Boolean);
}

function CallOffForm({ event, now, navigation }) {
  const { t } = useTranslation('organizing');
  const { callOff } = useEventWrites();
  const isDeleted = isDeletedOutright(event);
  const words = isDeleted ? 'delete' : 'callOff';
  const close = useClose();
  const form = useForm({
    guard: true,
    schema: cancellation,
    initial: { note: '', scope: 'this' },
    async onSubmit(body) {
      const beneath = navigation.getState().routes.at(-2);
      await callOff(event, body, form.values.scope);
      toast(t(`${words}.done`, { title: event.title }));
      // A deleted event's own screen has nothing left to show.
      if (close() && isDeleted && beneath?.params?.eventId === event.id) goBack();
    },
  });
  const effects = effectsOf(event, form.values.scope === 'following', now);

  return (
    <EditForm
      kind="danger"
      title={t(`${words}.title`)}
      subtitle={titleWithDay(event, now)}
      form={form}
      submitLabel={t(`${words}.confirm`)}
    >
      {event.seriesId ? <ScopeField form={form} /> : null}
      <Text>
        {isDeleted ? t('delete.body') : effects.map((name) => t(`callOff.${name}`)).join(' ')}
      </Text>
      {!isDeleted && (
        <TextField
          label={t('callOff.note')}
          placeholder={t('callOff.noteExample')}
          {...form.field('note')}
        />
      )}
    </EditForm>
  );
}

export function CallOffScreen({ route, navigation }) {
  const { t } = useTranslation('organizing');
  const now = useNow();
  const title = t('callOff.title');
  const done = { label: t('common:done'), onPress: goBack };
  return (
    <OrganizedEvent eventId={route.params.eventId} title={title}>
      {(event) =>
        event.status === 'scheduled' ? (
          <CallOffForm event={event} now={now} navigation={navigation} />
        ) : (
          <NoForm
            screenTitle={title}
            icon={CalendarX}
            title={t(event.status === 'cancelled' ? 'callOff.already' : 'callOff.over')}
            action={done}
          />
        )
      }
    </OrganizedEvent>
  );
}
