import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { money } from '../../utils/money';
import { Button, confirm, toast } from '../ui';

/** What the buyer can still do about an entry of My activities: 'refund', 'cancel' or null. */
export function wayOut(
  { itemType, paymentStatus, totalCents, refundRequest, status, startsAt },
  now,
) {
  if (status === 'pending_payment') return itemType === 'event' ? null : 'cancel';
  if (paymentStatus !== 'succeeded' || refundRequest) return null;
  if (totalCents > 0) return 'refund';
  return status === 'confirmed' && now < Date.parse(startsAt) ? 'cancel' : null;
}

export function PurchaseActions({ activity, way }) {
  const { t } = useTranslation('market');
  const { paymentId, title, totalCents, currency } = activity;
  const { label, done, ...question } = t(`wayOut.${way}`, {
    returnObjects: true,
    amount: money(totalCents, currency),
  });
  const cancel = useAction(() => api.post(`/payments/${paymentId}/cancel`), {
    refreshes: ['/me/activities', '/me/feed', '/payments', '/listings', '/experiences'],
    onSuccess: () => toast(done),
  });

  async function ask() {
    if (await confirm({ ...question, icon: Undo2, danger: way === 'cancel' })) cancel.mutate();
  }

  return (
    <Button
      small
      online
      kind="quiet"
      label={label}
      aria-label={`${label}: ${title}`}
      busy={cancel.isPending}
      onPress={ask}
    />
  );
}
