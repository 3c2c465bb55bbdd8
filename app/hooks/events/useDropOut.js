import { api } from '../../services/api';
import { useAction, useApi } from '../useApi';
import { useConfig } from '../useConfig';

/** In the demo, has a sample player give up their spot on a full game, with me waiting for it. */
export function useDropOut(event) {
  const { demo } = useConfig();
  const path = `/demo/events/${event.id}/drop-out`;
  const isWaiting = event.myRsvp?.status === 'waitlist';
  const wanted = Boolean(demo) && event.spotsLeft === 0 && (isWaiting || !event.myRsvp);
  const { data } = useApi(path, { enabled: wanted, meta: { persist: false } });

  const dropOut = useAction(
    async () => {
      // Otherwise the spot would be freed for nobody, and there would be nothing to see.
      if (!isWaiting) await api.put(`/events/${event.id}/rsvp`, {});
      await api.post(path);
    },
    { refreshes: ['/events', '/me', `/groups/${event.groupId}`, path] },
  );

  return { ...dropOut, isWaiting, isPossible: wanted && Boolean(data?.possible) };
}
