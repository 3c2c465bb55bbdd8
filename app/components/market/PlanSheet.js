import { useTranslation } from 'react-i18next';
import { useEndPlan, usePlanForm } from '../../hooks/market/usePlans';
import { readPrice, typedPrice } from '../../utils/money';
import { readCount } from '../../utils/numbers';
import { FormSheet } from '../fields/FormSheet';
import { PriceField } from '../fields/PriceField';
import { TextField } from '../ui';
import { EndButton } from './EndButton';
import { PayoutPrompt } from '../items/PayoutPrompt';

export function PlanSheet({ group, item: plan, onClose }) {
  const { t } = useTranslation('market');
  const form = usePlanForm(group, {
    item: plan,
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
      {plan && <EndButton useEnd={useEndPlan} item={plan} onDone={onClose} />}
    </FormSheet>
  );
}
