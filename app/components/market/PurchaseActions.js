import { cancelling } from '@activity-group-events/core/cancelling.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { useGiveUp, usePayment, useRefundRequest } from '../../hooks/market/usePayments';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../styles/theme';
import { money } from '../../utils/money';
import { Button, Tag } from '../ui';
import { paymentState } from './describe';
import { NoteButton } from './NoteButton';

/** What cancelling an entry of My activities would do: 'release', 'request' or nothing. */
export function cancelEffect(activity, now) {
  const { itemType, status, paymentStatus, startsAt } = activity;
  const payment = {
    ...activity,
    status: paymentStatus,
    isOpen: status === 'pending_payment',
    startsAt: itemType === 'membership' ? null : startsAt,
  };
  return cancelling(payment, new Date(now).toISOString()).effect;
}

export function PurchaseActions({ activity, effect, style }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const checkOut = useGoToCheckout();
  const { itemType, itemId, paymentId, paymentStatus, title, totalCents, currency } = activity;
  const cancel = useGiveUp(activity);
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
      {effect === 'release' && <Button small kind="quiet" style={style} {...cancel} />}
      {effect === 'request' && (
        <NoteButton
          name="request"
          values={{ amount: money(totalCents, currency) }}
          of={title}
          useNote={useRefundRequest}
          paymentId={paymentId}
          style={style}
        />
      )}
    </>
  );
}

/** The same actions for my registration or booking, on its item's own screen. */
export function ClaimActions({ claim }) {
  const now = useNow();
  const { data: payment } = usePayment(claim.paymentId);
  if (!payment) return null;
  const itemType = payment.periodEndsAt ? 'membership' : payment.itemType;
  const activity = { ...payment, ...claim, itemType, paymentStatus: payment.status };
  return (
    <View style={layout.wrap}>
      <PurchaseActions
        activity={activity}
        effect={cancelEffect(activity, now)}
        style={layout.grow}
      />
      {payment.refundRequest && (
        <View>
          <Tag {...paymentState(payment)} />
        </View>
      )}
    </View>
  );
}
