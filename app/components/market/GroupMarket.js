import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { usePaged } from '../../hooks/useApi';
import { layout, space } from '../../styles/theme';
import { Fact } from '../items/ItemIntro';
import { Button, Card, Loaded, MoreButton, Section } from '../ui';
import { ITEM_ICONS, planTerms } from './describe';
import { ExperienceRow } from './ExperienceRow';
import { ListingRow } from './ListingRow';

const AT_ONCE = 5;

/** Most groups sell nothing, so a section appears only once it has something to show. */
function Offers({ group, kind, style, children }) {
  const { t } = useTranslation('market');
  const query = usePaged(`/groups/${group.id}/${kind}`, { params: { limit: AT_ONCE } });
  if (query.items.length === 0 && !query.isLoadingError) return null;
  return (
    <Section title={t(`offers.${kind}`)}>
      <Loaded query={query}>{() => <View style={style}>{query.items.map(children)}</View>}</Loaded>
      <MoreButton query={query} />
    </Section>
  );
}

function PlanOffer({ plan, isRenewal }) {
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
    <Offers group={group} kind="plans" style={layout.stack}>
      {(plan) => <PlanOffer key={plan.id} plan={plan} isRenewal={Boolean(expiresAt)} />}
    </Offers>
  );
}

export function GroupMarket({ group }) {
  return (
    <>
      <Offers group={group} kind="listings" style={styles.fullWidth}>
        {(listing) => <ListingRow key={listing.id} listing={listing} />}
      </Offers>
      <Offers group={group} kind="experiences" style={styles.fullWidth}>
        {(experience) => <ExperienceRow key={experience.id} experience={experience} />}
      </Offers>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
