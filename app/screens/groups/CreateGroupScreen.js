import { newGroup } from '@activity-group-events/core/schemas/groups.js';
import { useTranslation } from 'react-i18next';
import {
  CoverField,
  NameFields,
  toGroupInput,
  VisibilityField,
} from '../../components/groups/GroupFields';
import { ActivityPicker, PlacePicker, StepForm, toast } from '../../components/ui';
import { createGroup } from '../../hooks/groups/useGroup';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useSession';
import { homeOf } from '../../services/profile';

export function CreateGroupScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const me = useMe();
  const form = useForm({
    guard: true,
    schema: newGroup,
    initial: {
      name: '',
      description: '',
      activityTypes: [],
      city: homeOf(me),
      visibility: 'public',
      coverUrl: null,
    },
    toInput: toGroupInput,
    async onSubmit(body) {
      const group = await createGroup(body);
      toast(t('form.created', { name: group.name }));
      navigation.replace('Dashboard', { groupId: group.id });
    },
  });

  const step = (name, fields, content) => ({
    ...t(`form.steps.${name}`, { returnObjects: true }),
    fields,
    content,
  });
  const steps = [
    step('name', ['name', 'description'], <NameFields form={form} />),
    step(
      'activities',
      ['activityTypes'],
      <ActivityPicker first={me.interests} {...form.field('activityTypes')} />,
    ),
    step('place', ['city'], <PlacePicker {...form.field('city')} />),
    step(
      'visibility',
      ['visibility', 'coverUrl'],
      <>
        <VisibilityField form={form} />
        <CoverField form={form} />
      </>,
    ),
  ];

  return (
    <StepForm title={t('form.newTitle')} form={form} steps={steps} submitLabel={t('form.submit')} />
  );
}
