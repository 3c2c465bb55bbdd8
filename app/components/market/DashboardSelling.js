import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useTakings } from '../../hooks/market/useGroupPayments';
import { money } from '../../utils/money';
import { Card, Divider, LinkRow, Section } from '../ui';
import { ITEM_ICONS } from './describe';
import { PayoutPrompt } from '../items/PayoutPrompt';

const LINKS = [
  ['GroupListings', ITEM_ICONS.listing, 'schedule.listings.title', 'schedule.listings.hint'],
  ['GroupSlots', ITEM_ICONS.experience, 'schedule.slots.title', 'schedule.slots.hint'],
  ['Plans', ITEM_ICONS.membership, 'plans.title', 'selling.plansHint'],
  ['Discounts', BadgePercent, 'discounts.title'],
];

export function DashboardSelling({ group }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const summary = useTakings(group.id).data;
  const opens = (screen) => () => navigation.navigate(screen, { groupId: group.id });

  return (
    <Section title={t('selling.title')}>
      <PayoutPrompt quiet group={group} />
      <Card flush>
        <LinkRow
          icon={Wallet}
          label={t('payments.title')}
          hint={t('selling.paymentsHint')}
          value={summary && money(summary.netCents, summary.currency)}
          onPress={opens('Payments')}
        />
        {LINKS.map(([screen, icon, label, hint]) => (
          <Fragment key={screen}>
            <Divider />
            <LinkRow icon={icon} label={t(label)} hint={hint && t(hint)} onPress={opens(screen)} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
