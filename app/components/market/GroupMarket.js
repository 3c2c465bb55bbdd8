import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroupExperiences } from '../../hooks/market/useExperiences';
import { useGroupListings } from '../../hooks/market/useListings';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { usePlans } from '../../hooks/market/usePlans';
import { layout, space } from '../../styles/theme';
import { Fact } from '../items/ItemIntro';
import { Button, Card, Loaded, MoreButton, Section } from '../ui';
import { ITEM_ICONS, planTerms } from './describe';
import { ExperienceRow } from './ExperienceRow';
import { ListingRow } from './ListingRow';

const AT_ONCE = 5;
const LISTS = { listings: useGroupListings, experiences: useGroupExperiences, plans: usePlans };

/** Most groups sell nothing, so a section appears only once it has something to show. */
function OnSale({ group, kind, style, children }) {
  const { t } = useTranslation('market');
  const useItems = LISTS[kind];
  const query = useItems(group.id, { limit: AT_ONCE });
  if (query.items.length === 0 && !query.isLoadingError) return null;
  return (
    <Section title={t(`onSale.${kind}`)}>
      <Loaded query={query}>{() => <View style={style}>{query.items.map(children)}</View>}</Loaded>
      <MoreButton query={query} />
    </Section>
  );
}

function PlanCard({ plan, isRenewal }) {
  const { t } = useTranslation('market');
  const checkOut = useGoToCheckout();
  const label = t(isRenewal ? 'plans.renew' : 'plans.buy');
  return (
    <Card>
      <Fact icon={ITEM_ICONS.membership} tone="success" text={plan.name} detail={planTerms(plan)} />
      <Button
        small
        online
        kind="success"
        label={label}
        aria-label={`${label}: ${plan.name}`}
        onPress={() => checkOut({ itemType: 'membership', itemId: plan.id })}
      />
    </Card>
  );
}

export function GroupPlans({ group }) {
  const { expiresAt, status } = group.myMembership ?? {};
  if (status === 'removed') return null;
  return (
    <OnSale group={group} kind="plans" style={layout.stack}>
      {(plan) => <PlanCard key={plan.id} plan={plan} isRenewal={Boolean(expiresAt)} />}
    </OnSale>
  );
}

export function GroupMarket({ group }) {
  return (
    <>
      <OnSale group={group} kind="listings" style={styles.fullWidth}>
        {(listing) => <ListingRow key={listing.id} listing={{ ...listing, groupName: null }} />}
      </OnSale>
      <OnSale group={group} kind="experiences" style={styles.fullWidth}>
        {(experience) => <ExperienceRow key={experience.id} experience={experience} />}
      </OnSale>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
