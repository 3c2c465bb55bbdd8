import { eventChanges } from '@activity-group-events/core/schemas/events.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScopeField, WhatFields, WhenFields } from '../../components/events/EventFields';
import { toEventChanges, valuesOf } from '../../components/events/formValues';
import { SpotFields } from '../../components/events/SpotFields';
import { VenueField } from '../../components/fields/VenueField';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import {
  Button,
  Divider,
  FormError,
  Header,
  Loaded,
  Screen,
  TextField,
  toast,
} from '../../components/ui';
import { hasData } from '../../components/ui/States';
import { eventViews, useEvent } from '../../hooks/events/useEvent';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { refresh, setCached } from '../../services/cache';

const TOLD_OF = ['startsAt', 'endsAt', 'venueLabel', 'lat'];

function EditForm({ event, group, navigation }) {
  const { t } = useTranslation('events');
  const [initial] = useState(() => valuesOf(event));
  const toInput = (values) => toEventChanges(values, initial, group.currency);
  const form = useForm({
    guard: true,
    schema: eventChanges,
    initial,
    toInput,
    async onSubmit(changes) {
      const path = `/events/${event.id}`;
      setCached(path, await api.patch(path, changes, { scope: form.values.scope }));
      refresh(...eventViews(event));
      toast(t('form.saved'));
      navigation.popTo('Event', { eventId: event.id });
    },
  });
  const changes = toInput(form.values);
  const tellsPeople = TOLD_OF.some((name) => name in changes);
  const [firstFault] = Object.values(form.errors);

  const footer = (
    <>
      <FormError message={form.error ?? (firstFault && t('form.mend', { fault: firstFault }))} />
      {event.seriesId ? <ScopeField form={form} /> : null}
      <Button
        online
        label={t(tellsPeople ? 'form.saveAndTell' : 'common:save')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen header={<Header close title={t('form.editTitle')} />} footer={footer}>
      <WhatFields form={form} group={group} />
      <Divider />
      <SpotFields form={form} group={group} event={event} />
      <Divider />
      <WhenFields form={form} />
      <VenueField form={form} group={group} />
      {tellsPeople && (
        <TextField label={t('form.note')} hint={t('form.noteHint')} {...form.field('note')} />
      )}
    </Screen>
  );
}

export function EditEventScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  const query = useEvent(route.params.eventId);
  if (!hasData(query)) {
    return (
      <Screen header={<Header close title={t('form.editTitle')} />}>
        <Loaded query={query} />
      </Screen>
    );
  }
  return (
    <OrganizerGate groupId={query.data.groupId} title={t('form.editTitle')}>
      {(group) => <EditForm event={query.data} group={group} navigation={navigation} />}
    </OrganizerGate>
  );
}
