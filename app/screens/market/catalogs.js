import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { discountTerms, ITEM_ICONS, planTerms } from '../../components/market/describe';
import { DiscountSheet } from '../../components/market/DiscountSheet';
import { PlanSheet } from '../../components/market/PlanSheet';
import { Button, Divider, Empty, Header, LinkRow, PagedList, Screen } from '../../components/ui';
import { useDiscounts } from '../../hooks/market/useDiscounts';
import { usePlans } from '../../hooks/market/usePlans';

function Catalog({ group, kind, icon, useItems, rowOf, Editor, startsAdding }) {
  const { t } = useTranslation('market');
  const query = useItems(group.id);
  const [editing, setEditing] = useState(startsAdding ? {} : null);
  return (
    <Screen
      scroll={false}
      header={<Header title={t(`${kind}.title`)} subtitle={group.name} />}
      footer={<Button online icon={Plus} label={t(`${kind}.add`)} onPress={() => setEditing({})} />}
    >
      <PagedList
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow icon={icon} {...rowOf(item)} onPress={() => setEditing({ item })} />
        )}
        empty={<Empty icon={icon} {...t(`${kind}.empty`, { returnObjects: true })} />}
      />
      {editing && <Editor group={group} {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

/** A screen that lists a group's plans or codes, each of which is edited in a sheet. */
const catalogScreen = (catalog) =>
  function CatalogScreen({ route }) {
    const { t } = useTranslation('market');
    return (
      <OrganizerGate groupId={route.params.groupId} title={t(`${catalog.kind}.title`)}>
        {(group) => <Catalog group={group} startsAdding={Boolean(route.params.add)} {...catalog} />}
      </OrganizerGate>
    );
  };

export const PlansScreen = catalogScreen({
  kind: 'plans',
  useItems: usePlans,
  icon: ITEM_ICONS.membership,
  rowOf: (plan) => ({ label: plan.name, hint: planTerms(plan) }),
  Editor: PlanSheet,
});

export const DiscountsScreen = catalogScreen({
  kind: 'discounts',
  useItems: useDiscounts,
  icon: BadgePercent,
  rowOf: (discount) => ({ label: discount.code, hint: discountTerms(discount) }),
  Editor: DiscountSheet,
});
