import { groupChanges } from '@activity-group-events/core/schemas/groups.js';
import { useIsFocused } from '@react-navigation/native';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { saveGroup } from '../groups/useGroup';
import { useLiveView } from '../groups/useLiveView';
import { useAction, useApi, usePaged } from '../useApi';
import { useForm } from '../useForm';

const MINE = '/me/dues';
const LISTS = { players: '', guests: '/guests', unplayed: '/unplayed' };

const duesPath = (groupId) => `/groups/${groupId}/dues`;
const duesViews = (groupId) => [duesPath(groupId), `/groups/${groupId}/dashboard`, '/events', MINE];

// A tick on a roster, or a date's start, changes these without a frame. So each is fetched again
// when its screen comes into view.

export const useMyDues = () =>
  usePaged(MINE, { params: { limit: 100 }, subscribed: useIsFocused() });

export const refreshMyDues = () => refresh(MINE);

export function useDuesSummary(groupId) {
  const path = `${duesPath(groupId)}/summary`;
  useLiveView('dues', groupId, [path]);
  return useApi(path, { subscribed: useIsFocused() });
}

/** `list` is 'players', 'guests' or 'unplayed'. Its `refresh` takes in the summary. */
export function useDuesList(groupId, list) {
  const path = duesPath(groupId) + LISTS[list];
  useLiveView('dues', groupId, [path]);
  const query = usePaged(path, { params: { limit: 50 }, subscribed: useIsFocused() });
  return { ...query, refresh: () => refresh(duesPath(groupId)) };
}

/** What organizers do about one person, or named guest. `onDone` gets the action's name. */
export function useDuesActions(groupId, personId, onDone) {
  const path = `${duesPath(groupId)}/${personId}`;
  const as = (name) => ({ refreshes: duesViews(groupId), onSuccess: () => onDone(name) });
  return {
    settle: useAction((owesCents) => api.post(`${path}/settle`, { owesCents }), as('settle')),
    remind: useAction(() => api.post(`${path}/remind`), as('remind')),
    waive: useAction((eventId) => api.put(`${path}/waivers/${eventId}`), as('waive')),
    clear: useAction((eventId) => api.delete(`${path}/unplayed/${eventId}`), as('clear')),
  };
}

export const useInstructionsForm = (groupId, instructions, onSaved) =>
  useForm({
    schema: groupChanges,
    initial: { paymentInstructions: instructions ?? '' },
    onSubmit: (changes) => saveGroup(groupId, changes).then(onSaved),
  });
