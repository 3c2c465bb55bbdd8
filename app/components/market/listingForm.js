import { LISTING_KINDS } from '@activity-group-events/core/schemas/market.js';
import { DAY } from '@activity-group-events/core/time.js';
import { deadlineFault } from '@activity-group-events/core/timeRules.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListing, useListingForm } from '../../hooks/market/useListings';
import { usePlans } from '../../hooks/market/usePlans';
import { wallClock } from '../../utils/dates';
import { readCount } from '../../utils/numbers';
import { daysAhead, passedFault, shiftWallClock } from '../../utils/wallClock';
import { DateTimeField } from '../fields/DateTimeField';
import { OptionalTimeField } from '../fields/OptionalTimeField';
import { Button, ChipGroup, TextField } from '../ui';
import { planTerms } from './describe';
import { SalePriceField } from './SaleForm';

function PlanField({ form, group }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const plans = usePlans(group.id).items;
  return (
    <>
      <ChipGroup
        label={t('listing.plan')}
        hint={plans.length === 0 && t('plans.empty.title')}
        options={plans.map((plan) => ({
          value: plan.id,
          label: `${plan.name}, ${planTerms(plan)}`,
        }))}
        {...form.field('planId')}
      />
      <Button
        small
        kind="quiet"
        label={t('plans.title')}
        onPress={() => navigation.navigate('Plans', { groupId: group.id })}
      />
    </>
  );
}

function KindFields({ form, group }) {
  const { t } = useTranslation('market');
  return (
    <>
      <ChipGroup
        label={t('listing.kind')}
        options={LISTING_KINDS.map((value) => ({ value, label: t(`listing.kinds.${value}`) }))}
        {...form.field('kind')}
      />
      {form.values.kind === 'membership' && <PlanField form={form} group={group} />}
    </>
  );
}

function TimeFields({ form }) {
  const { t } = useTranslation('market');
  // A membership runs from the day it is bought, so its one date is the end of the sale.
  if (form.values.kind === 'membership') {
    return (
      <DateTimeField
        label={t('listing.soldUntil')}
        hint={t('listing.soldUntilHint')}
        {...form.field('startsAt')}
      />
    );
  }
  return (
    <>
      <DateTimeField
        label={t('events:form.starts')}
        hint={t('form.venueTime')}
        {...form.field('startsAt')}
      />
      <OptionalTimeField
        toggle={{ label: t('listing.closeEarlier'), hint: t('listing.closeEarlierHint') }}
        label={t('listing.deadline')}
        suggested={shiftWallClock(form.values.startsAt, -DAY)}
        {...form.field('registrationDeadline')}
      />
    </>
  );
}

const timeFaults = ({ kind, startsAt, registrationDeadline: deadline, ...pin }, group) => ({
  startsAt: passedFault(startsAt, pin, group),
  registrationDeadline:
    kind !== 'membership' &&
    deadline &&
    (passedFault(deadline, pin, group) ?? deadlineFault(deadline, startsAt)),
});

function SpotFields({ form, group }) {
  const { t } = useTranslation('market');
  return (
    <>
      <TextField
        label={t('events:form.capacity')}
        hint={t('listing.capacityHint')}
        inputMode="numeric"
        {...form.field('capacity')}
      />
      {form.values.kind !== 'membership' && <SalePriceField form={form} group={group} />}
    </>
  );
}

const deadlineOf = (listing) =>
  wallClock(listing.registrationDeadline, listing.deadlineUtcOffsetMinutes);

function startOf(listing) {
  if (!listing) return daysAhead(28);
  return listing.planId
    ? deadlineOf(listing)
    : wallClock(listing.startsAt, listing.utcOffsetMinutes);
}

export const listingForm = {
  name: 'listing',
  screen: 'Listing',
  useItem: useListing,
  useItemForm: useListingForm,

  valuesOf: (listing) => ({
    kind: listing?.kind ?? LISTING_KINDS[0],
    planId: listing?.planId ?? null,
    capacity: String(listing?.capacity ?? ''),
    startsAt: startOf(listing),
    // Null stands for the start.
    registrationDeadline:
      listing?.registrationDeadline === listing?.startsAt ? null : deadlineOf(listing),
  }),

  toInput: ({ kind, capacity, startsAt, registrationDeadline }) => ({
    capacity: readCount(capacity),
    registrationDeadline: registrationDeadline ?? startsAt,
    ...(kind === 'membership' && { priceCents: undefined, registrationDeadline: startsAt }),
  }),

  steps: ({ what, item, ...props }) => [
    {
      name: 'what',
      fields: ['kind', 'planId', 'title', 'description'],
      content: (
        <>
          {!item && <KindFields {...props} />}
          {what}
        </>
      ),
    },
    {
      name: props.form.values.kind === 'membership' ? 'until' : 'when',
      fields: ['startsAt', 'registrationDeadline'],
      foresee: (values) => timeFaults(values, props.group),
      content: <TimeFields {...props} />,
    },
    { name: 'spots', fields: ['capacity', 'priceCents'], content: <SpotFields {...props} /> },
  ],
};
