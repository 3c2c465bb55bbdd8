import { newPlan, planChanges } from '@activity-group-events/core/schemas/market.js';
import { useTranslation } from 'react-i18next';
import { useSaleForm } from '../../hooks/market/useSaleForm';
import { readPrice, typedPrice } from '../../utils/money';
import { readCount } from '../../utils/numbers';
import { FormSheet } from '../fields/FormSheet';
import { PriceField } from '../fields/PriceField';
import { TextField } from '../ui';
import { EndButton } from './EndButton';
import { PayoutPrompt } from '../items/PayoutPrompt';

export function PlanSheet({ group, item: plan, onClose }) {
  const { t } = useTranslation('market');
  const form = useSaleForm({
    kind: 'plans',
    parent: `/groups/${group.id}`,
    item: plan,
    schemas: [newPlan, planChanges],
    values: {
      name: plan?.name ?? '',
      priceCents: typedPrice(plan?.priceCents, group.currency),
      periodDays: String(plan?.periodDays ?? 30),
    },
    toInput: ({ name, priceCents, periodDays }) => ({
      name,
      priceCents: readPrice(priceCents, group.currency),
      periodDays: readCount(periodDays),
    }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={t(plan ? 'plans.edit' : 'plans.add')} form={form} onClose={onClose}>
      <PayoutPrompt group={group} form={form} />
      <TextField
        label={t('plans.name')}
        placeholder={t('plans.nameExample')}
        {...form.field('name')}
      />
      <PriceField label={t('form.price')} currency={group.currency} {...form.field('priceCents')} />
      <TextField label={t('plans.days')} inputMode="numeric" {...form.field('periodDays')} />
      {plan && <EndButton name="plan" item={plan} onDone={onClose} />}
    </FormSheet>
  );
}
