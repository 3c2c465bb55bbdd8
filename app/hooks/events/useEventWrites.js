import { api } from '../../services/api';
import { refresh, setCached } from '../../services/cache';
import { eventViews } from './useEvent';

function show(event) {
  setCached(`/events/${event.id}`, event);
  refresh(...eventViews(event));
  return event;
}

/** What organizers do to an event. Each throws its refusal, for a form to show. */
export const useEventWrites = () => ({
  post: (groupId, fields) => api.post(`/groups/${groupId}/events`, fields).then(show),
  edit: (event, changes, scope) => api.patch(`/events/${event.id}`, changes, { scope }).then(show),
  async callOff(event, body, scope) {
    await api.delete(`/events/${event.id}`, { scope }, body);
    refresh(...eventViews(event));
  },
});
