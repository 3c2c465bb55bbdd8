import {
  LISTING_KINDS,
  listingChanges,
  newListing,
} from '@activity-group-events/core/schemas/market.js';
import { DAY } from '@activity-group-events/core/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi';
import { wallClock } from '../../utils/dates';
import { readCount } from '../../utils/numbers';
import { daysAhead, shiftWallClock } from '../../utils/wallClock';
import { DateTimeField } from '../fields/DateTimeField';
import { OptionalTimeField } from '../fields/OptionalTimeField';
import { Button, ChipGroup, TextField } from '../ui';
import { planTerms } from './describe';
import { SalePriceField } from './SaleForm';

function PlanField({ form, group }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const plans = useApi(`/groups/${group.id}/plans`).data?.items ?? [];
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

export const listingForm = {
  name: 'listing',
  screen: 'Listing',
  schemas: [newListing, listingChanges],

  valuesOf: (listing) => ({
    kind: listing?.kind ?? LISTING_KINDS[0],
    planId: listing?.planId ?? null,
    capacity: String(listing?.capacity ?? ''),
    startsAt: listing ? wallClock(listing.startsAt, listing.utcOffsetMinutes) : daysAhead(28),
    // Null stands for the start.
    registrationDeadline:
      listing?.registrationDeadline === listing?.startsAt
        ? null
        : wallClock(listing.registrationDeadline, listing.deadlineUtcOffsetMinutes),
  }),

  toInput: ({ kind, capacity, startsAt, registrationDeadline }) => ({
    capacity: readCount(capacity),
    registrationDeadline: registrationDeadline ?? startsAt,
    ...(kind === 'membership' && { priceCents: undefined }),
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
      name: 'when',
      fields: ['startsAt', 'registrationDeadline'],
      content: <TimeFields {...props} />,
    },
    { name: 'spots', fields: ['capacity', 'priceCents'], content: <SpotFields {...props} /> },
  ],
};
