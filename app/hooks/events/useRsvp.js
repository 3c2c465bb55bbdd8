import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { patchCached } from '../../services/cache';
import { haptics } from '../../services/haptics';
import { askForNotifications } from '../../services/notifications/display';
import { serverNow } from '../../stores/clock';
import { confirm, toastError } from '../../stores/overlays';
import { lastHoldWarning } from '../../utils/holds';
import { isRefundable } from '../../utils/refunds';
import { useAction } from '../useApi';
import { eventViews } from './useEvent';
import { fetchHandover } from './useQueuePreview';

function useQueueWrite(event, send, onSuccess) {
  return useAction(send, {
    refreshes: eventViews(event),
    // One at a time, so that quick taps reach the server in order.
    scope: { id: event.id },
    onSuccess,
    onError(error) {
      haptics.warning();
      toastError(error);
    },
  });
}

/** `save({ plusOnes?, promoteUntil? })` makes or changes my RSVP; `onJoined(rsvp)` follows a new one. */
export function useRsvp(event, onJoined) {
  const navigation = useNavigation();
  const pay = () => navigation.navigate('Checkout', { itemType: 'event', itemId: event.id });

  async function send(changes) {
    const isNew = !event.myRsvp;
    return { isNew, myRsvp: await api.put(`/events/${event.id}/rsvp`, changes) };
  }
  const write = useQueueWrite(event, send, ({ isNew, myRsvp }) => {
    patchCached(event.id, { myRsvp });
    if (!isNew) return;
    haptics.success();
    if (myRsvp.status === 'pending_payment') return pay();
    onJoined?.(myRsvp);
    askForNotifications();
  });
  return { save: write.mutate, saveOrThrow: write.mutateAsync, busy: write.isPending, pay };
}

/** `cancel()` gives up my spot or place, after saying what that means. Needs the event's detail. */
export function useCancelRsvp(event) {
  const { t } = useTranslation('events');
  const write = useQueueWrite(
    event,
    () => api.delete(`/events/${event.id}/rsvp`),
    () => patchCached(event.id, { myRsvp: null }),
  );

  async function consequences({ userId, status, priceCents, unpaidHolds }) {
    if (status === 'waitlist') return [t('cancel.backOfLine')];
    const handover = await fetchHandover(event, userId);
    const lines = [
      t(`cancel.handover.${handover}`, { count: event.waitlistCount, defaultValue: '' }),
    ];
    if (status === 'going' && priceCents > 0) {
      lines.push(t(isRefundable(event, serverNow()) ? 'cancel.refunded' : 'cancel.refundAsked'));
    }
    if (status === 'pending_payment') lines.push(lastHoldWarning(unpaidHolds) || '');
    return lines;
  }

  async function cancel() {
    const question = t(`cancel.${event.myRsvp.status === 'waitlist' ? 'place' : 'spot'}`, {
      returnObjects: true,
    });
    const body = (await consequences(event.myRsvp)).join(' ').trim();
    if (await confirm({ ...question, body, icon: CalendarX, danger: true })) write.mutate();
  }
  return { cancel, busy: write.isPending };
}
