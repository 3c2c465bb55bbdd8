import { usePaged } from '../useApi';
import { useEvent } from './useEvent';

/** An event and the changes to its queue, both kept current. */
export function useHistory(eventId) {
  const path = `/events/${eventId}/history`;
  return {
    event: useEvent(eventId, [path]).data,
    history: usePaged(path, { params: { limit: 50 } }),
  };
}
