import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmed } from '../../hooks/market/useConfirmed';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { useApi } from '../../hooks/useApi';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { layout } from '../../styles/theme';
import { money } from '../../utils/money';
import { Button, Tag } from '../ui';
import { paymentState } from './describe';
import { NoteButton } from './NoteButton';

/** What the buyer can still do about an entry of My activities: 'refund', 'cancel' or null. */
export function cancelAction(
  { itemType, paymentStatus, totalCents, refundRequest, status, startsAt },
  now,
) {
  if (status === 'pending_payment') return itemType === 'event' ? null : 'cancel';
  if (paymentStatus !== 'succeeded' || refundRequest) return null;
  if (totalCents > 0) return 'refund';
  return status === 'confirmed' && now < Date.parse(startsAt) ? 'cancel' : null;
}

export function PurchaseActions({ activity, way, style }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const checkOut = useGoToCheckout();
  const { itemType, itemId, paymentId, paymentStatus, title, totalCents, currency } = activity;
  const path = `/payments/${paymentId}/cancel`;
  const cancel = useConfirmed('cancel', () => api.post(path), { of: title });
  const named = (key) => ({ label: t(key), 'aria-label': `${t(key)}: ${title}`, style });

  return (
    <>
      {activity.status === 'pending_payment' && (
        <Button
          small
          online
          {...named('checkout.payNow')}
          onPress={() => checkOut({ itemType, itemId, paymentId })}
        />
      )}
      {totalCents > 0 && ['succeeded', 'refunded'].includes(paymentStatus) && (
        <Button
          small
          kind="quiet"
          {...named('receipt.title')}
          onPress={() => navigation.navigate('Receipt', { paymentId })}
        />
      )}
      {way === 'cancel' && <Button small kind="quiet" style={style} {...cancel} />}
      {way === 'refund' && (
        <NoteButton
          name="request"
          values={{ amount: money(totalCents, currency) }}
          of={title}
          path={path}
          style={style}
        />
      )}
    </>
  );
}

/** The same actions for my registration or booking, on its item's own screen. */
export function ClaimActions({ claim: { paymentId, status }, startsAt }) {
  const now = useNow();
  const { data: payment } = useApi(`/payments/${paymentId}`);
  if (!payment) return null;
  const activity = { ...payment, paymentId, paymentStatus: payment.status, status, startsAt };
  return (
    <View style={layout.wrap}>
      <PurchaseActions activity={activity} way={cancelAction(activity, now)} style={layout.grow} />
      {payment.refundRequest && (
        <View>
          <Tag {...paymentState(payment)} />
        </View>
      )}
    </View>
  );
}
