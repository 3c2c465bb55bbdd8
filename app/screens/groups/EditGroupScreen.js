import { groupChanges } from '@activity-group-events/core/schemas/groups.js';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditForm } from '../../components/fields/EditForm';
import {
  CoverField,
  NameFields,
  toGroupInput,
  VisibilityField,
} from '../../components/groups/GroupFields';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { ActivityPicker, confirm, Field, PlacePicker, TextField, toast } from '../../components/ui';
import { saveGroup } from '../../hooks/groups/useGroup';
import { useForm } from '../../hooks/useForm';
import { changesOf } from '../../utils/changes';

const TURNING = {
  private: { key: 'form.turnPrivate', icon: Lock },
  public: { key: 'form.turnPublic', icon: Globe },
};

const valuesOf = (group) => ({
  name: group.name,
  description: group.description,
  activityTypes: group.activityTypes,
  city: { label: group.city, lat: group.lat, lng: group.lng },
  visibility: group.visibility,
  coverUrl: group.coverUrl,
  currency: group.currency,
});

function GroupForm({ group, navigation }) {
  const { t } = useTranslation('groups');
  const [initial] = useState(valuesOf(group));
  const form = useForm({
    guard: true,
    schema: groupChanges,
    initial,
    toInput: (values) => toGroupInput(changesOf(initial, values)),
    async onSubmit(changes) {
      await saveGroup(group.id, changes);
      toast(t('form.saved'));
      navigation.popTo('Dashboard', { groupId: group.id });
    },
  });

  async function save() {
    if (form.values.visibility !== initial.visibility) {
      const { key, icon } = TURNING[form.values.visibility];
      if (!(await confirm({ ...t(key, { returnObjects: true }), icon }))) return;
    }
    form.submit();
  }

  return (
    <EditForm title={t('form.editTitle')} form={form} onSubmit={save}>
      <CoverField form={form} />
      <NameFields form={form} />
      <ActivityPicker label={t('form.activities')} {...form.field('activityTypes')} />
      <PlacePicker label={t('form.place')} {...form.field('city')} />
      <Field label={t('form.visibility')}>
        <VisibilityField form={form} />
      </Field>
      <TextField
        label={t('form.currency')}
        hint={t(group.currencyFixed ? 'form.currencyFixed' : 'form.currencyHint', {
          currency: group.currency,
        })}
        readOnly={group.currencyFixed}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('currency')}
      />
    </EditForm>
  );
}

export function EditGroupScreen({ route, navigation }) {
  const { t } = useTranslation('groups');
  return (
    <OrganizerGate groupId={route.params.groupId} title={t('form.editTitle')}>
      {(group) => <GroupForm group={group} navigation={navigation} />}
    </OrganizerGate>
  );
}
