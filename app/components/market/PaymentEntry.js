import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeclineRefund, useRefund } from '../../hooks/market/useGroupPayments';
import { layout } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { money } from '../../utils/money';
import { Button } from '../ui';
import { paidForDate, paymentState } from './describe';
import { Entry } from './Entry';
import { NoteButton } from './NoteButton';

export function PaymentEntry({ payment }) {
  const { t } = useTranslation('market');
  const { id, title, quantity, code, refundNote } = payment;
  const name = payment.buyerName || t('deletedAccount');
  const values = { name, title, amount: money(payment.totalCents, payment.currency) };
  const isRequested = payment.refundRequest === 'open';
  const undoing = payment.totalCents > 0 ? 'refund' : 'revoke';
  const refund = useRefund(id, isRequested ? 'approve' : undoing, {
    values,
    of: name,
    danger: !isRequested,
  });

  return (
    <Entry
      person={{ displayName: name }}
      amount={values.amount}
      lines={[
        quantity > 1 ? `${quantity} × ${title}` : title,
        paidForDate(payment),
        [t('payment.paidOn', { date: formatDate(payment.paidAt) }), code]
          .filter(Boolean)
          .join(' · '),
        isRequested && payment.awaitsCover && t('payment.settlesItself'),
        payment.refundFailed && t('payment.payByHand'),
        refundNote && t('quoted', { note: refundNote }),
      ]}
      tag={paymentState(payment)}
    >
      {payment.status === 'succeeded' && (
        <View style={[layout.wrap, layout.shrink]}>
          <Button small kind={isRequested ? 'success' : 'quiet'} {...refund} />
          {isRequested && (
            <NoteButton
              name="decline"
              values={values}
              of={name}
              useNote={useDeclineRefund}
              paymentId={id}
            />
          )}
        </View>
      )}
    </Entry>
  );
}
