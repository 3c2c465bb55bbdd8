import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useReceipts } from '../../hooks/market/usePayments';
import { money } from '../../utils/money';
import { Card, LinkRow } from '../ui';
import { paymentState } from './describe';

/** What I have paid for one item, and what became of it. */
export function MyReceipts({ itemId }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { items } = useReceipts(itemId);
  if (items.length === 0) return null;
  return (
    <Card flush>
      {items.map((payment) => (
        <LinkRow
          key={payment.id}
          icon={ReceiptText}
          label={t('receipt.title')}
          hint={paymentState(payment).label}
          value={money(payment.totalCents, payment.currency)}
          onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
        />
      ))}
    </Card>
  );
}
