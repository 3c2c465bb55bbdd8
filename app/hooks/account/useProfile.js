import { profileChanges } from '@activity-group-events/core/schemas/accounts.js';
import { saveProfile, toProfileChanges } from '../../services/profile';
import { deleteAccount } from '../../services/session';
import { toastError } from '../../stores/overlays';
import { useAction } from '../useApi';
import { useForm } from '../useForm';

/** A form for those parts of the profile that `initial` has. */
export const useProfileForm = (initial, onSaved) =>
  useForm({
    schema: profileChanges,
    initial,
    toInput: toProfileChanges,
    onSubmit: (changes) => saveProfile(changes).then(() => onSaved()),
  });

export const useSavePhoto = () => useAction((photoUrl) => saveProfile({ photoUrl }));

/** An owner is refused with their `groups`, which the screen lists in place of a toast. */
export const useDeleteAccount = (onSuccess) =>
  useAction(deleteAccount, {
    onSuccess,
    onError: (error) => void (error.groups || toastError(error)),
  });
