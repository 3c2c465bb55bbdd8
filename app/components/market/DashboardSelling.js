import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi';
import { money } from '../../utils/money';
import { Band, Card, Divider, LinkRow, Section } from '../ui';
import { ITEM_ICONS } from './describe';
import { PayoutPrompt } from '../items/PayoutPrompt';

const useSummary = (group) => useApi(`/groups/${group.id}/payments/summary`).data;

export function RefundsWaiting({ group, onReview }) {
  const { t } = useTranslation('market');
  const count = useSummary(group)?.openRequests;
  if (!count) return null;
  const action = { label: t('selling.review'), onPress: onReview };
  return <Band icon={Undo2} text={t('selling.requests', { count })} action={action} />;
}

export function DashboardSelling({ group }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const summary = useSummary(group);
  const opens = (screen) => () => navigation.navigate(screen, { groupId: group.id });

  return (
    <Section title={t('selling.title')}>
      <PayoutPrompt group={group} />
      <Card flush>
        <LinkRow
          icon={Wallet}
          label={t('payments.title')}
          hint={t('selling.paymentsHint')}
          value={summary && money(summary.netCents, summary.currency)}
          onPress={opens('Payments')}
        />
        <Divider />
        <LinkRow
          icon={ITEM_ICONS.membership}
          label={t('plans.title')}
          hint={t('selling.plansHint')}
          onPress={opens('Plans')}
        />
        <Divider />
        <LinkRow icon={BadgePercent} label={t('discounts.title')} onPress={opens('Discounts')} />
      </Card>
    </Section>
  );
}
