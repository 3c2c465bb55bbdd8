import { eventChanges } from '@activity-group-events/core/schemas/events.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { titleWithDay } from '../../components/events/describe';
import { ScopeField, WhatFields, WhenFields } from '../../components/events/EventFields';
import { toEventChanges, valuesOf } from '../../components/events/formValues';
import { SpotFields } from '../../components/events/SpotFields';
import { EditForm } from '../../components/fields/EditForm';
import { VenueField } from '../../components/fields/VenueField';
import { DifferingDates } from '../../components/organizing/DifferingDates';
import { OrganizedEvent } from '../../components/organizing/OrganizedEvent';
import { Divider, TextField, toast } from '../../components/ui';
import { useEventWrites } from '../../hooks/events/useEventWrites';
import { useForm } from '../../hooks/useForm';
import { serverNow } from '../../stores/clock';

const TOLD_OF = ['startsAt', 'endsAt', 'venueLabel', 'venueLink', 'lat'];

function EventForm({ event, group, navigation }) {
  const { t } = useTranslation('events');
  const [initial] = useState(() => valuesOf(event));
  const [hasOpened] = useState(() => Date.parse(event.rsvpOpensAt) <= serverNow());
  const toInput = (values) => toEventChanges(values, initial, group.currency);
  const { edit } = useEventWrites();
  const form = useForm({
    guard: true,
    schema: eventChanges,
    initial,
    toInput,
    async onSubmit(changes) {
      await edit(event, changes, form.values.scope);
      toast(t('form.saved'));
      navigation.popTo('Event', { eventId: event.id });
    },
  });
  const changes = toInput(form.values);
  const tellsPeople = TOLD_OF.some((name) => name in changes);
  const checked = form.values.scope === 'following' && eventChanges.safeParse(changes).data;
  const scope = (
    <>
      <ScopeField form={form} />
      {checked && <DifferingDates event={event} changes={checked} />}
    </>
  );

  return (
    <EditForm
      title={t('form.editTitle')}
      subtitle={titleWithDay(event, serverNow())}
      form={form}
      submitLabel={t(tellsPeople ? 'form.saveAndTell' : 'common:save')}
      aboveSubmit={event.seriesId ? scope : null}
    >
      <WhatFields form={form} group={group} />
      <Divider />
      <SpotFields form={form} group={group} event={event} />
      <Divider />
      <WhenFields form={form} keepsOpening={hasOpened} />
      <VenueField form={form} group={group} />
      {tellsPeople && (
        <TextField label={t('form.note')} hint={t('form.noteHint')} {...form.field('note')} />
      )}
    </EditForm>
  );
}

export function EditEventScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  return (
    <OrganizedEvent eventId={route.params.eventId} title={t('form.editTitle')}>
      {(event, group) => <EventForm event={event} group={group} navigation={navigation} />}
    </OrganizedEvent>
  );
}
