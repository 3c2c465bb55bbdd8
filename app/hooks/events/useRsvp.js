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

/**
 * `save({ plusOnes?, promoteUntil? })` makes or changes my RSVP or ask, and `onJoined(rsvp)` follows
 * a new one. `confirm()` is "I'm coming".
 */
export function useRsvp(event, onJoined) {
  const navigation = useNavigation();
  const pay = () => navigation.navigate('Checkout', { itemType: 'event', itemId: event.id });

  async function send(changes) {
    const isNew = !event.myRsvp;
    return { isNew, myRsvp: await api.put(`/events/${event.id}/rsvp`, changes) };
  }
  const write = useQueueWrite(event, send, ({ isNew, myRsvp }) => {
    patchCached(event.id, { myRsvp, myAnswer: 'yes' });
    if (!isNew) return;
    haptics.success();
    if (myRsvp.status === 'pending_payment') return pay();
    onJoined?.(myRsvp);
    askForNotifications();
  });
  const confirming = useQueueWrite(
    event,
    () => api.post(`/events/${event.id}/confirm`),
    (myRsvp) => {
      patchCached(event.id, { myRsvp });
      haptics.success();
    },
  );
  return {
    save: write.mutate,
    saveOrThrow: write.mutateAsync,
    confirm: confirming.mutate,
    busy: write.isPending || confirming.isPending,
    pay,
  };
}

/** What I would lose by coming off the date, in sentences, or null if I could simply come back. */
async function lossesOf(event, t) {
  const { userId, status, priceCents, unpaidHolds } = event.myRsvp;
  if (status === 'asked') return null;
  if (status === 'waitlist') return [t('cancel.backOfLine')];
  const handover = await fetchHandover(event, userId);
  if (handover === 'open' && priceCents === 0 && event.priceCents === 0) return null;
  const lines = [
    t(`cancel.handover.${handover}`, { count: event.waitlistCount, defaultValue: '' }),
  ];
  if (status === 'going' && priceCents > 0) {
    lines.push(t(isRefundable(event, serverNow()) ? 'cancel.refunded' : 'cancel.refundAsked'));
  }
  if (status === 'pending_payment') lines.push(lastHoldWarning(unpaidHolds) || '');
  return lines;
}

/** `decline()` says "Can't go". It asks first where that gives up something for good. */
export function useDecline(card) {
  const { t } = useTranslation('events');
  const path = `/events/${card.id}`;

  async function agrees() {
    // A row may be out of date, and lacks the terms of a refund.
    const event = await api.get(path);
    const losses = event.myRsvp && (await lossesOf(event, t));
    if (!losses) return true;
    const question = t(`cancel.${event.myRsvp.status === 'waitlist' ? 'place' : 'spot'}`, {
      returnObjects: true,
    });
    return confirm({ ...question, body: losses.join(' ').trim(), icon: CalendarX, danger: true });
  }

  const write = useQueueWrite(
    card,
    async () => (await agrees()) && api.put(`${path}/decline`),
    (answer) => answer && patchCached(card.id, { myRsvp: null, myAnswer: answer.myAnswer }),
  );
  return { decline: write.mutate, busy: write.isPending };
}
