import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { HowToPay } from '../../components/season/HowToPay';
import { OwedDate } from '../../components/season/OwedDate';
import { Card, Empty, Header, Loaded, Note, Screen, Section, Text } from '../../components/ui';
import { useMyDues } from '../../hooks/season/useDues';
import { goTo } from '../../services/navigation';
import { money } from '../../utils/money';

function Balance({ balance: { owesCents, currency, paymentInstructions, dates } }) {
  const { t } = useTranslation('season');
  return (
    <>
      <Text variant="title" color="warning" aria-level={2}>
        {t('owed.youOwe', { amount: money(owesCents, currency) })}
      </Text>
      <HowToPay instructions={paymentInstructions ?? t('askOrganizers')} />
      <Section title={t('owed.dates')}>
        <Card>
          {dates.map((date) => (
            <OwedDate key={date.eventId} date={date} currency={currency} />
          ))}
        </Card>
        <Note>{t('owed.hint')}</Note>
      </Section>
    </>
  );
}

/** What I owe one group. It needs no access to the group, which I may have left. */
export function OwedScreen({ route }) {
  const { t } = useTranslation('season');
  const query = useMyDues();
  const balance = query.items.find(({ groupId }) => groupId === route.params.groupId);
  const leave = { label: t('owed.toActivities'), onPress: () => goTo('/activities') };
  const nothing = (
    <Empty icon={CircleCheck} action={leave} {...t('owed.empty', { returnObjects: true })} />
  );
  return (
    <Screen
      header={<Header title={t('owed.title')} subtitle={balance?.groupName} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{() => (balance ? <Balance balance={balance} /> : nothing)}</Loaded>
    </Screen>
  );
}
