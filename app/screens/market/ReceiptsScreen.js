import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ITEM_ICONS, paidForDate, paymentState } from '../../components/market/describe';
import { Divider, Empty, Header, LinkRow, PagedList, Screen } from '../../components/ui';
import { useReceipts } from '../../hooks/market/usePayments';
import { formatDate } from '../../utils/dates';
import { money } from '../../utils/money';

export function ReceiptsScreen({ navigation }) {
  const { t } = useTranslation('market');
  const query = useReceipts();
  return (
    <Screen scroll={false} header={<Header title={t('receipts.title')} />}>
      <PagedList
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow
            icon={ITEM_ICONS[item.itemType]}
            label={item.title}
            hint={`${item.groupName}\n${paidForDate(item) ?? formatDate(item.paidAt)} · ${paymentState(item).label}`}
            value={money(item.totalCents, item.currency)}
            onPress={() => navigation.navigate('Receipt', { paymentId: item.id })}
          />
        )}
        empty={<Empty icon={ReceiptText} {...t('receipts.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}
