import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi';
import { useSignedIn } from '../../hooks/useSession';
import { money } from '../../utils/money';
import { Card, LinkRow } from '../ui';
import { paymentState } from './describe';

/** What I have paid for one item, and what became of it. */
export function MyReceipts({ itemId }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { data } = useApi('/me/payments', { params: { itemId }, enabled: useSignedIn() });
  if (!data?.items.length) return null;
  return (
    <Card flush>
      {data.items.map((payment) => (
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
