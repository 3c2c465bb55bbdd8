import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { readPrice, typedPrice } from '../../utils/money';
import { EditForm } from '../fields/EditForm';
import { PriceField } from '../fields/PriceField';
import { VenueField } from '../fields/VenueField';
import { Divider, StepForm, TextField, toast } from '../ui';
import { PayoutPrompt } from '../items/PayoutPrompt';

/** A price that may be left empty. A group that cannot sell yet is told as soon as one is typed. */
export function SalePriceField({ form, group }) {
  const { t } = useTranslation('market');
  return (
    <>
      <PriceField
        label={t('form.price')}
        placeholder={t('free')}
        currency={group.currency}
        {...form.field('priceCents')}
      />
      {readPrice(form.values.priceCents, group.currency) > 0 && (
        <PayoutPrompt group={group} form={form} />
      )}
    </>
  );
}

function valuesOf(group, item) {
  const { lat, lng } = item ?? group;
  return {
    title: item?.title ?? '',
    description: item?.description ?? '',
    priceCents: typedPrice(item?.priceCents, group.currency),
    venueLabel: item?.venueLabel ?? '',
    venueLink: item?.venueLink ?? null,
    lat,
    lng,
  };
}

/**
 * Posts a listing or an experience step by step, or edits `item` on one screen. `kind` has what
 * is particular to it: `name`, `screen`, `useItem`, `useItemForm`,
 * `valuesOf`, `toInput` and `steps`.
 */
export function SaleForm({ kind, group, item }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { name, screen, useItemForm } = kind;
  const form = useItemForm(group, {
    item,
    guard: true,
    values: { ...valuesOf(group, item), ...kind.valuesOf(item, group) },
    toInput: (values) => ({
      ...values,
      priceCents: readPrice(values.priceCents, group.currency),
      venueLabel: values.venueLabel.trim() || null,
      ...kind.toInput(values),
    }),
    onSaved(saved) {
      toast(t(item ? 'form.saved' : `${name}.published`));
      navigation[item ? 'popTo' : 'replace'](screen, { [`${name}Id`]: saved.id });
    },
  });

  const what = (
    <>
      <TextField
        label={t('events:form.title')}
        placeholder={t(`${name}.titleExample`)}
        {...form.field('title')}
      />
      <TextField multiline label={t('events:form.description')} {...form.field('description')} />
    </>
  );
  const steps = kind
    .steps({ form, group, item, what })
    .map(({ name: step, ...rest }) => ({ title: t(`${name}.steps.${step}`), ...rest }));
  steps.splice(-1, 0, {
    title: t('events:form.steps.where'),
    fields: ['venueLabel', 'venueLink', 'lat', 'lng'],
    content: <VenueField form={form} group={group} />,
  });

  if (!item) {
    const title = t(`${name}.new`);
    return <StepForm title={title} form={form} steps={steps} submitLabel={t('form.publish')} />;
  }
  return (
    <EditForm title={t(`${name}.edit`)} form={form}>
      {steps.map(({ title, content }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          {content}
        </Fragment>
      ))}
    </EditForm>
  );
}
