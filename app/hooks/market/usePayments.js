import { useEffect } from 'react';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { lastHoldWarning } from '../../utils/holds';
import { useApi, usePaged } from '../useApi';
import { useSignedIn } from '../useSession';
import { useConfirmed } from './useConfirmed';
import { useNoteForm } from './useNoteForm';
import { MARKET_VIEWS } from './views';

const ASK_EVERY_MS = 1500;

export const usePayment = (id) => useApi(`/payments/${id}`);

/** A payment that is being made. The card page tells the app nothing, so the server is asked. */
export function usePaymentUnderWay(id) {
  const query = useApi(`/payments/${id}`, {
    refetchInterval: ({ state }) => Boolean(state.data?.isOpen) && ASK_EVERY_MS,
  });
  const hasEnded = query.data?.isOpen === false;
  useEffect(() => {
    if (hasEnded) refresh(...MARKET_VIEWS);
  }, [hasEnded]);
  return query;
}

/** My receipts: all, or those for one item. */
export const useReceipts = (itemId) =>
  usePaged('/me/payments', { params: { itemId }, enabled: useSignedIn() });

/** Gives up a hold or something free. It takes an entry of My activities. */
export function useGiveUp({ paymentId, itemType, title, status, unpaidHolds }) {
  const isHold = status === 'pending_payment';
  return useConfirmed(
    itemType === 'membership' ? 'endMembership' : 'cancel',
    () => api.post(`/payments/${paymentId}/cancel`),
    { of: title, warning: isHold && lastHoldWarning(unpaidHolds) },
  );
}

export const useRefundRequest = (id, onSent) => useNoteForm(`/payments/${id}/cancel`, onSent);
