import { useTranslation } from 'react-i18next';
import { Figure, Totals } from '../../components/checkout/Totals';
import { StatePill } from '../../components/items/StatePill';
import { ITEM_ICONS, paidForDate, paymentState } from '../../components/market/describe';
import { Card, Header, LinkRow, Loaded, Screen, Text } from '../../components/ui';
import { usePayment } from '../../hooks/market/usePayments';
import { goTo } from '../../services/navigation';
import { formatDate } from '../../utils/dates';

const DATES = ['paidAt', 'periodEndsAt', 'refundedAt'];
const NOTES = ['refundNote', 'refundAnswer'];

function Receipt({ payment }) {
  const { t } = useTranslation('market');
  const known = (names) => names.filter((name) => payment[name]);
  return (
    <>
      <Card flush>
        <LinkRow
          icon={ITEM_ICONS[payment.itemType]}
          label={payment.title}
          hint={[payment.groupName, paidForDate(payment)].filter(Boolean).join('\n')}
          onPress={() => goTo(payment.link)}
        />
      </Card>
      <Totals of={payment} />
      <Card>
        {known(DATES).map((name) => (
          <Figure key={name} label={t(`receipt.${name}`)} value={formatDate(payment[name])} />
        ))}
        {known(NOTES).map((name) => (
          <Text key={name} variant="detail">
            {t(`receipt.${name}`, { note: payment[name] })}
          </Text>
        ))}
        {payment.refundFailed && <Text variant="detail">{t('receipt.refundFailed')}</Text>}
        <Text selectable variant="small" color="muted">
          {t('receipt.reference', { id: payment.id, name: payment.buyerName })}
        </Text>
      </Card>
    </>
  );
}

export function ReceiptScreen({ route }) {
  const { t } = useTranslation('market');
  const query = usePayment(route.params.paymentId);
  return (
    <Screen
      header={<Header title={t('receipt.title')} />}
      footer={query.data && <StatePill {...paymentState(query.data)} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(payment) => <Receipt payment={payment} />}</Loaded>
    </Screen>
  );
}
