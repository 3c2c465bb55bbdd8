import { promptRefusal } from '@activity-group-events/core/queue/prompts.js';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { patchCached, refresh, setCached } from '../../services/cache';
import { confirm, toast } from '../../stores/overlays';
import { useAction, useApi } from '../useApi';
import { eventViews } from './useEvent';

function show(event) {
  setCached(`/events/${event.id}`, event);
  refresh(...eventViews(event));
  return event;
}

/** What organizers do to an event in a form. Each throws its refusal, for the form to show. */
export const useEventWrites = () => ({
  post: (groupId, fields) => api.post(`/groups/${groupId}/events`, fields).then(show),
  edit: (event, changes, scope) => api.patch(`/events/${event.id}`, changes, { scope }).then(show),
  async callOff(event, body, scope) {
    await api.delete(`/events/${event.id}`, { scope }, body);
    refresh(...eventViews(event));
  },
  async message(event, body) {
    await api.post(`/events/${event.id}/messages`, body);
    refresh(`/events/${event.id}`);
  },
});

/** The later dates that would keep fields of their own if "This and later" saved these changes. */
export function useDiffering(event, changes) {
  const path = `/events/${event.id}/edit-preview`;
  const preview = useApi(path, {
    params: changes,
    queryFn: () => api.post(path, changes, { scope: 'following' }),
    placeholderData: (previous) => previous,
    meta: { persist: false },
  });
  return preview.data?.differing ?? [];
}

/** `ask()` puts a called-off date back on, after saying what that does. */
export function useRestore(event) {
  const { t } = useTranslation('organizing');
  const restore = useAction(() => api.post(`/events/${event.id}/restore`), {
    refreshes: eventViews(event),
    onSuccess: (restored) => toast(t('restore.done', { title: show(restored).title })),
  });
  async function ask() {
    const { title, body, offers, confirmLabel } = t('restore', { returnObjects: true });
    const effects = event.priceCents > 0 ? `${body} ${offers}` : body;
    if (await confirm({ title, body: effects, confirmLabel, icon: CalendarCheck }))
      restore.mutate();
  }
  return { ask, busy: restore.isPending };
}

/**
 * Prompts the members who have not answered. `button` is its props while that is possible, and
 * `againAt` the time when it next is, within a day of the last prompt. Needs the event's detail.
 */
export function useNudge(event, now) {
  const { t } = useTranslation('organizing');
  const path = `/events/${event.id}`;
  const nudge = useAction(() => api.post(`${path}/nudge`), {
    refreshes: [path],
    onSuccess({ count, nextNudgeAt }) {
      patchCached(event.id, { nextNudgeAt });
      toast(t('prompted', { count }));
    },
  });
  if (promptRefusal(event, new Date(now).toISOString())) return {};
  if (Date.parse(event.nextNudgeAt) > now) return { againAt: event.nextNudgeAt };
  return { button: { online: true, disabled: nudge.isPending, onPress: () => nudge.mutate() } };
}
