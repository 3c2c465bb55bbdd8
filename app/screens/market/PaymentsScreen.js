import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/checkout/Totals';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { PaymentEntry } from '../../components/market/PaymentEntry';
import { PayoutPrompt } from '../../components/items/PayoutPrompt';
import { Card, Divider, Empty, Header, PagedList, Screen, Tabs } from '../../components/ui';
import { useGroupPayments, useTakings } from '../../hooks/market/useGroupPayments';
import { layout, space } from '../../styles/theme';
import { money } from '../../utils/money';

function Summary({ summary: { currency, grossCents, refundedCents, netCents, byType } }) {
  const { t } = useTranslation('market');
  const figure = (label, cents) => ({ label: t(label), value: money(cents, currency) });
  return (
    <Card rim>
      <Figure variant="subheading" color="success" {...figure('payments.net', netCents)} />
      {byType.map((type) => (
        <Figure key={type.itemType} {...figure(`types.${type.itemType}`, type.netCents)} />
      ))}
      <Divider />
      <Figure {...figure('payments.gross', grossCents)} />
      <Figure {...figure('payments.refunded', refundedCents)} />
    </Card>
  );
}

function Payments({ group }) {
  const { t } = useTranslation('market');
  const { data: summary, isFetchedAfterMount } = useTakings(group.id);
  const [chosenTab, setTab] = useState(null);
  // It opens on the requests, if any. Once on All it stays, so a new request moves nothing.
  if (!chosenTab && isFetchedAfterMount && summary?.openRequests === 0) setTab('all');
  const tab = chosenTab ?? (summary?.openRequests > 0 ? 'requests' : 'all');
  const query = useGroupPayments(group.id, tab === 'requests' ? { refundRequest: 'open' } : {});
  const tabs = [
    { value: 'all', label: t('payments.tabs.all') },
    { value: 'requests', label: t('payments.tabs.requests'), count: summary?.openRequests },
  ];

  const header = (
    <>
      <View style={styles.summary}>
        <PayoutPrompt group={group} />
        {summary && <Summary summary={summary} />}
      </View>
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen scroll={false} header={<Header title={t('payments.title')} subtitle={group.name} />}>
      <PagedList
        query={query}
        header={header}
        renderItem={({ item }) => <PaymentEntry key={item.id} payment={item} />}
        empty={<Empty icon={Wallet} {...t(`payments.empty.${tab}`, { returnObjects: true })} />}
        onRefresh={query.refresh}
      />
    </Screen>
  );
}

export function PaymentsScreen({ route }) {
  const { t } = useTranslation('market');
  return (
    <OrganizerGate groupId={route.params.groupId} title={t('payments.title')}>
      {(group) => <Payments group={group} />}
    </OrganizerGate>
  );
}

const styles = StyleSheet.create({
  summary: { ...layout.stack, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
