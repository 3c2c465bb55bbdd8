import { api } from '../../services/api';
import { useAction, useApi } from '../useApi';

const MY_CALENDAR = '/me/calendar';

/** My calendar's address, and `revoke`, which replaces it. */
export function useMyCalendar(onRevoked) {
  // A secret, and one that another device may have revoked: never shown from the cache.
  const calendar = useApi(MY_CALENDAR, { gcTime: 0, meta: { persist: false } });
  const revoke = useAction(() => api.delete(MY_CALENDAR).then(calendar.refetch), {
    onSuccess: onRevoked,
  });
  return { calendar, revoke };
}
