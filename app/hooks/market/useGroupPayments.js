import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { useLiveView } from '../groups/useLiveView';
import { useAction, useApi, usePaged } from '../useApi';
import { useConfirmed } from './useConfirmed';
import { useNoteForm } from './useNoteForm';

const pathOf = (groupId) => `/groups/${groupId}/payments`;

/** `params` may be `{ refundRequest }`. Pulling the list refreshes the takings too. */
export function useGroupPayments(groupId, params) {
  const path = pathOf(groupId);
  useLiveView('payments', groupId, [path]);
  return { ...usePaged(path, { params }), refresh: () => refresh(path) };
}

export function useTakings(groupId) {
  const path = `${pathOf(groupId)}/summary`;
  useLiveView('payments', groupId, [path]);
  return useApi(path);
}

/** Refunds a payment and takes back what it bought. The rest is as for `useConfirmed`. */
export const useRefund = (id, name, options) =>
  useConfirmed(name, () => api.post(`/payments/${id}/refund`), options);

export const useDeclineRefund = (id, onSent) =>
  useNoteForm(`/payments/${id}/decline-refund`, onSent);

export const useConnectPayout = (groupId, onSuccess) =>
  useAction(() => api.post(`/groups/${groupId}/payout-account`), {
    refreshes: [`/groups/${groupId}`],
    onSuccess,
  });
