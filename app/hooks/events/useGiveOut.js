import { api } from '../../services/api';
import { useAction, useApi } from '../useApi';
import { useConfig } from '../useConfig';

/** In the demo, has the spots of a sample date given out at once, with me among those who ask. */
export function useGiveOut(event) {
  const { demo } = useConfig();
  const path = `/demo/events/${event.id}/give-out`;
  const hasAsked = event.myRsvp?.status === 'asked';
  const { data } = useApi(path, { enabled: Boolean(demo), meta: { persist: false } });

  const giveOut = useAction(
    async () => {
      if (!hasAsked) {
        await api.put(`/groups/${event.groupId}/membership`, {});
        await api.put(`/events/${event.id}/rsvp`, {});
      }
      await api.post(path);
    },
    { refreshes: ['/events', '/me', `/groups/${event.groupId}`, path] },
  );

  return { ...giveOut, hasAsked, isPossible: Boolean(data?.possible) };
}
