import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { BalanceSheet } from '../../components/season/BalanceSheet';
import { BalanceRow, UnplayedRow } from '../../components/season/DuesRows';
import { DuesSummary } from '../../components/season/DuesSummary';
import { Empty, Header, Loaded, Note, PagedList, Screen, Tabs } from '../../components/ui';
import { useDuesList, useDuesSummary } from '../../hooks/season/useDues';
import { space } from '../../styles/theme';

const AS_ROW = {
  players: (balance) => ({ ...balance, key: balance.userId, personId: balance.userId }),
  guests: (debt) => ({ ...debt, key: debt.personId, dates: [debt] }),
  unplayed: (entry) => ({ ...entry, key: `${entry.eventId} ${entry.personId}` }),
};

function Lists({ group, summary, firstList }) {
  const { t } = useTranslation('season');
  const [list, setList] = useState(Object.keys(AS_ROW).includes(firstList) ? firstList : 'players');
  const [openKey, setOpenKey] = useState(null);
  const query = useDuesList(group.id, list);
  const rows = query.items.map(AS_ROW[list]);
  // The sheet follows the list, and stays shut once someone else has settled its balance.
  const open = rows.find(({ key }) => key === openKey);
  if (openKey && !open) setOpenKey(null);

  const { peopleCount: players, guestCount: guests, unplayedCount: unplayed } = summary;
  const tabs = Object.entries({ players, guests, unplayed })
    .filter(([value, count]) => count > 0 || value === 'players' || value === list)
    .map(([value, count]) => ({ value, count, label: t(`dues.tabs.${value}`) }));

  const header = (
    <>
      <View style={styles.block}>
        <DuesSummary groupId={group.id} summary={summary} />
      </View>
      {tabs.length > 1 && <Tabs tabs={tabs} value={list} onChange={setList} />}
      {list === 'unplayed' && unplayed > 0 && (
        <Note style={styles.block}>{t('dues.unplayedHint')}</Note>
      )}
    </>
  );
  const renderRow = ({ item }) =>
    list === 'unplayed' ? (
      <UnplayedRow key={item.key} groupId={group.id} entry={item} />
    ) : (
      <BalanceRow balance={item} currency={group.currency} onPress={() => setOpenKey(item.key)} />
    );
  const empty = (summary.paymentInstructions !== null || list !== 'players') && (
    <Empty icon={CircleCheck} {...t(`dues.empty.${list}`, { returnObjects: true })} />
  );
  return (
    <>
      <PagedList
        query={query}
        items={rows}
        header={header}
        renderItem={renderRow}
        empty={empty}
        onRefresh={query.refresh}
      />
      {open && <BalanceSheet group={group} balance={open} onClose={() => setOpenKey(null)} />}
    </>
  );
}

function Dues({ group, firstList }) {
  const { t } = useTranslation('season');
  const query = useDuesSummary(group.id);
  return (
    <Screen scroll={false} header={<Header title={t('dues.title')} subtitle={group.name} />}>
      <Loaded query={query}>
        {(summary) => <Lists group={group} summary={summary} firstList={firstList} />}
      </Loaded>
    </Screen>
  );
}

export function DuesScreen({ route }) {
  const { t } = useTranslation('season');
  return (
    <OrganizerGate groupId={route.params.groupId} title={t('dues.title')}>
      {(group) => <Dues group={group} firstList={route.params.list} />}
    </OrganizerGate>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
