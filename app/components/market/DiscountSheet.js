import { DISCOUNT_TARGETS } from '@activity-group-events/core/schemas/market.js';
import { useTranslation } from 'react-i18next';
import { useDiscountForm, useEndDiscount } from '../../hooks/market/useDiscounts';
import { wallClock } from '../../utils/dates';
import { readPrice } from '../../utils/money';
import { readCount } from '../../utils/numbers';
import { daysAhead } from '../../utils/wallClock';
import { FormSheet } from '../fields/FormSheet';
import { OptionalTimeField } from '../fields/OptionalTimeField';
import { PriceField } from '../fields/PriceField';
import { ChipGroup, TextField } from '../ui';
import { EndButton } from './EndButton';

function CodeFields({ form, currency }) {
  const { t } = useTranslation('market');
  return (
    <>
      <TextField
        label={t('discounts.code')}
        placeholder="SAVE25"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('code')}
      />
      <ChipGroup
        label={t('discounts.takesOff')}
        options={['percent', 'amount'].map((value) => ({ value, label: t(`discounts.${value}`) }))}
        value={form.values.off}
        onChange={(off) => form.setMany({ off, percentOff: '', amountOffCents: '' })}
      />
      {form.values.off === 'percent' ? (
        <TextField
          label={t('discounts.percentOff')}
          inputMode="numeric"
          {...form.field('percentOff')}
        />
      ) : (
        <PriceField
          label={t('discounts.amountOff')}
          currency={currency}
          {...form.field('amountOffCents')}
        />
      )}
    </>
  );
}

export function DiscountSheet({ group, item: discount, onClose }) {
  const { t } = useTranslation('market');
  const { appliesTo = 'all', maxUses, validUntil, utcOffsetMinutes } = discount ?? {};
  const form = useDiscountForm(group, {
    item: discount,
    values: {
      ...{ code: '', off: 'percent', percentOff: '', amountOffCents: '', appliesTo },
      maxUses: String(maxUses ?? ''),
      validUntil: validUntil ? wallClock(validUntil, utcOffsetMinutes) : null,
    },
    toInput: ({ off, percentOff, amountOffCents, ...values }) => ({
      ...values,
      percentOff: off === 'percent' ? (readCount(percentOff.replace('%', '')) ?? 0) : null,
      amountOffCents: off === 'amount' ? readPrice(amountOffCents, group.currency) : null,
      maxUses: readCount(values.maxUses),
    }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={discount?.code ?? t('discounts.add')} form={form} onClose={onClose}>
      {!discount && <CodeFields form={form} currency={group.currency} />}
      <ChipGroup
        label={t('discounts.appliesTo')}
        options={DISCOUNT_TARGETS.map((value) => ({ value, label: t(`types.${value}`) }))}
        {...form.field('appliesTo')}
      />
      <TextField
        label={t('discounts.maxUses')}
        hint={t('discounts.maxUsesHint')}
        inputMode="numeric"
        {...form.field('maxUses')}
      />
      <OptionalTimeField
        toggle={{ label: t('discounts.expires') }}
        label={t('discounts.validUntil')}
        suggested={daysAhead(30)}
        {...form.field('validUntil')}
      />
      {discount && <EndButton useEnd={useEndDiscount} item={discount} onDone={onClose} />}
    </FormSheet>
  );
}
