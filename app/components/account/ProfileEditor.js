import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../hooks/account/useProfile';
import { homeOf } from '../../services/profile';
import { FormSheet } from '../fields/FormSheet';
import { ActivityPicker, PlacePicker, RadiusPicker } from '../ui';
import { NameField } from './NameField';

const PICKERS = { interests: ActivityPicker, home: PlacePicker, radiusKm: RadiusPicker };

/** Edits one part of the profile in a sheet. */
export function ProfileEditor({ me, field, onClose }) {
  const { t } = useTranslation('account');
  const form = useProfileForm({ [field]: field === 'home' ? homeOf(me) : me[field] }, onClose);
  const Picker = PICKERS[field];

  return (
    <FormSheet title={t(`profile.${field}`)} form={form} onClose={onClose}>
      {Picker ? (
        <Picker {...form.field(field)} />
      ) : (
        <NameField form={form} onSubmitEditing={form.submit} />
      )}
    </FormSheet>
  );
}
