import { api } from '../../services/api';
import { queryClient, setCached } from '../../services/cache';
import { toastError } from '../../stores/overlays';
import { useAction, useApi } from '../useApi';

export const PREFS = '/me/notification-prefs';

export const useNotificationPrefs = (options) => useApi(PREFS, options);

/** A switch moves at once. Saves go one after another, so the last tap is what the server keeps. */
export function useSaveToggle() {
  const show = (name, value) => setCached(PREFS, (prefs) => ({ ...prefs, [name]: value }));
  const save = useAction(({ name, value }) => api.patch(PREFS, { [name]: value }), {
    scope: { id: PREFS },
    onError(error, { name, value }) {
      show(name, !value);
      toastError(error);
    },
  });
  return (name, value) => {
    queryClient.cancelQueries({ queryKey: [PREFS] }, { revert: false });
    show(name, value);
    save.mutate({ name, value });
  };
}
