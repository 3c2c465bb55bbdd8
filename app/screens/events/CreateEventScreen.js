import { newEvent } from '@activity-group-events/core/schemas/events.js';
import { lengthFault } from '@activity-group-events/core/timeRules.js';
import { useTranslation } from 'react-i18next';
import { RepeatFields, WhatFields, WhenFields } from '../../components/events/EventFields';
import { blankValues, copiedValues, toEventInput } from '../../components/events/formValues';
import { SpotFields } from '../../components/events/SpotFields';
import { VenueField } from '../../components/fields/VenueField';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { OrganizedEvent } from '../../components/organizing/OrganizedEvent';
import { StepForm, toast } from '../../components/ui';
import { useEventWrites } from '../../hooks/events/useEventWrites';
import { useForm } from '../../hooks/useForm';
import { haptics } from '../../services/haptics';
import { passedFault, wallClockGap } from '../../utils/wallClock';

const timeFaults = ({ startsAt, endsAt, repeatWeeks, ...pin }, group) => ({
  // A series may begin in the past, and then starts with its first date that is still to come.
  startsAt: repeatWeeks ? undefined : passedFault(startsAt, pin, group),
  endsAt: lengthFault(wallClockGap(startsAt, endsAt)),
});

function NewEventForm({ group, copied, navigation }) {
  const { t } = useTranslation('events');
  const { post } = useEventWrites();
  const form = useForm({
    guard: true,
    schema: newEvent,
    initial: copied ? copiedValues(copied) : blankValues(group),
    toInput: (values) => ({
      ...toEventInput(values, group.currency),
      // The copied times are in the original's zone, which may not be its pin's.
      timeZone: copied && copied.lat === values.lat ? copied.timeZone : undefined,
    }),
    async onSubmit(body) {
      const event = await post(group.id, body);
      haptics.success();
      toast(t('form.posted', { count: body.repeatWeeks ?? 1 }));
      navigation.replace('Event', { eventId: event.id });
    },
  });

  const step = (name, fields, content, foresee) => ({
    title: t(`form.steps.${name}`),
    fields,
    content,
    foresee,
  });
  const steps = [
    step(
      'what',
      ['title', 'description', 'activityType'],
      <WhatFields form={form} group={group} />,
    ),
    step(
      'when',
      ['startsAt', 'endsAt', 'repeatWeeks'],
      <>
        <WhenFields form={form} />
        <RepeatFields form={form} />
      </>,
      (values) => timeFaults(values, group),
    ),
    step(
      'where',
      ['venueLabel', 'venueLink', 'lat', 'lng'],
      <VenueField form={form} group={group} />,
    ),
  ];
  const others = Object.keys(newEvent.shape).filter(
    (name) => !steps.some(({ fields }) => fields.includes(name)),
  );
  steps.push({ ...step('spots', others, <SpotFields form={form} group={group} />), isLong: true });
  return (
    <StepForm title={t('form.newTitle')} form={form} steps={steps} submitLabel={t('form.post')} />
  );
}

/** With the parameter `copy`, an event's id, the form starts from that event. */
export function CreateEventScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  if (route.params.copy) {
    return (
      <OrganizedEvent eventId={route.params.copy} title={t('form.newTitle')}>
        {(event, group) => <NewEventForm group={group} copied={event} navigation={navigation} />}
      </OrganizedEvent>
    );
  }
  return (
    <OrganizerGate groupId={route.params.groupId} title={t('form.newTitle')}>
      {(group) => <NewEventForm group={group} navigation={navigation} />}
    </OrganizerGate>
  );
}
