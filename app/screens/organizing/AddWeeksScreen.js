import { addedWeeks, MAX_WEEKS } from '@activity-group-events/core/schemas/events.js';
import { addMinutes, WEEK } from '@activity-group-events/core/time.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { SUGGESTED_WEEKS } from '../../components/events/EventFields';
import { EditForm } from '../../components/fields/EditForm';
import { ItemGate } from '../../components/items/ItemScreen';
import { NoForm, OrganizedSeries } from '../../components/organizing/OrganizedEvent';
import { Stepper, Text, toast } from '../../components/ui';
import { addWeeks, useSeries } from '../../hooks/organizing/useSeries';
import { useClose } from '../../hooks/useClose';
import { useForm } from '../../hooks/useForm';
import { serverNow } from '../../stores/clock';
import { formatDay } from '../../utils/dates';

function AddWeeksForm({ event, series }) {
  const { t } = useTranslation('organizing');
  const close = useClose();
  const form = useForm({
    schema: addedWeeks,
    initial: { weeks: Math.min(SUGGESTED_WEEKS, series.maxWeeks) },
    async onSubmit(body) {
      await addWeeks(event, body);
      toast(t('addWeeks.done', { count: body.weeks }));
      close();
    },
  });
  const { weeks: count } = form.values;
  const dayOf = (week) =>
    formatDay(
      addMinutes(series.nextStartsAt, week * WEEK),
      series.nextUtcOffsetMinutes,
      serverNow(),
    );

  return (
    <EditForm
      title={t('addWeeks.title')}
      subtitle={series.title}
      form={form}
      submitLabel={t('addWeeks.confirm', { count })}
    >
      <Text>
        {t('addWeeks.left', { count: series.datesLeft })} {t('addWeeks.keeps')}
      </Text>
      <Stepper
        label={t('addWeeks.weeks')}
        hint={t('addWeeks.span', { count, first: dayOf(0), last: dayOf(count - 1) })}
        min={1}
        max={series.maxWeeks}
        {...form.field('weeks')}
      />
    </EditForm>
  );
}

function AddWeeks({ event, title }) {
  const { t } = useTranslation('organizing');
  const full = { title: t('addWeeks.full'), body: t('addWeeks.fullBody', { count: MAX_WEEKS }) };
  return (
    <ItemGate query={useSeries(event)} title={title}>
      {(series) =>
        series.maxWeeks > 0 ? (
          <AddWeeksForm event={event} series={series} />
        ) : (
          <NoForm screenTitle={title} icon={CalendarDays} {...full} />
        )
      }
    </ItemGate>
  );
}

export function AddWeeksScreen({ route }) {
  const { t } = useTranslation('organizing');
  const title = t('addWeeks.title');
  return (
    <OrganizedSeries eventId={route.params.eventId} title={title}>
      {(event) => <AddWeeks event={event} title={title} />}
    </OrganizedSeries>
  );
}
