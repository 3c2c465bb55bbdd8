import { profileChanges } from '@activity-group-events/core/schemas/accounts.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { homeOf, saveProfile, toProfileChanges } from '../../services/profile';
import { ActivityPicker, Button, FormError, PlacePicker, RadiusPicker, Sheet } from '../ui';
import { NameField } from './NameField';

const PICKERS = { interests: ActivityPicker, home: PlacePicker, radiusKm: RadiusPicker };

/** Edits one part of the profile in a sheet. */
export function ProfileEditor({ me, field, onClose }) {
  const { t } = useTranslation('account');
  const form = useForm({
    schema: profileChanges,
    initial: { [field]: field === 'home' ? homeOf(me) : me[field] },
    toInput: toProfileChanges,
    onSubmit: (changes) => saveProfile(changes).then(onClose),
  });
  const Picker = PICKERS[field];

  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FormError message={form.error} />
      <Button online label={t('common:save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet open title={t(`profile.${field}`)} footer={footer} onClose={close}>
      {Picker ? (
        <Picker {...form.field(field)} />
      ) : (
        <NameField form={form} onSubmitEditing={form.submit} />
      )}
    </Sheet>
  );
}
