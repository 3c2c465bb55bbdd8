import { api } from '../../services/api';
import { useApi } from '../useApi';

/** Who would get in with this capacity, as `{ count, first }`. */
export const useCapacityPreview = (event, capacity, { enabled }) =>
  useApi(`/events/${event.id}/capacity-preview`, {
    params: { capacity },
    enabled: enabled && event.waitlistCount > 0,
    meta: { persist: false },
  }).data;

/**
 * What would become of a person's spots if they came off now (see core/queue/handover.js).
 * Null if the server cannot be asked, so that a question promises nothing.
 */
export const fetchHandover = (event, personId) =>
  api.get(`/events/${event.id}/rsvps/${personId}/handover`).then(
    ({ outcome }) => outcome,
    () => null,
  );
