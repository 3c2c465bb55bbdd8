import { MAX_PLUS_ONES } from '@activity-group-events/core/queue/spots.js';
import { capacity as capacitySchema } from '@activity-group-events/core/schemas/events.js';
import { DAY, HOUR } from '@activity-group-events/core/time.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapacityPreview } from '../../hooks/events/useQueuePreview';
import { useConfig } from '../../hooks/useConfig';
import { readCount } from '../../utils/numbers';
import { shiftWallClock, wallClockGap } from '../../utils/wallClock';
import { OptionalTimeField } from '../fields/OptionalTimeField';
import { PriceField } from '../fields/PriceField';
import { PayoutPrompt } from '../items/PayoutPrompt';
import { Band, Button, ChipGroup, Stepper, Text, TextField } from '../ui';
import { listNames, withParty } from './describe';
import { SUGGESTED_OPENING } from './EventFields';

const RARE_FIELDS = ['maxPlusOnes', 'rsvpOpensAt', 'rsvpClosesAt', 'refundUntil'];

function useBeforeStart() {
  const { t } = useTranslation('events');
  return (minutes) => {
    if (minutes === 0) return t('before.start');
    if (minutes % DAY === 0) return t('before.days', { count: minutes / DAY });
    return t('before.hours', { count: Math.round((minutes / HOUR) * 100) / 100 });
  };
}

function BeforeStartField({ presets, ...field }) {
  const describe = useBeforeStart();
  const values = [...new Set([...presets, field.value])].sort((a, b) => a - b);
  return (
    <ChipGroup options={values.map((value) => ({ value, label: describe(value) }))} {...field} />
  );
}

/** Says beforehand what a new capacity does to the people on the event. */
function CapacityEffect({ event, capacity }) {
  const { t } = useTranslation('events');
  const isNew =
    capacity !== event.capacity && capacitySchema.nullable().safeParse(capacity).success;
  const preview = useCapacityPreview(event, capacity, { enabled: isNew });
  if (!isNew) return null;
  if (capacity !== null && capacity < event.rsvpCount)
    return <Band text={t('form.nobodyBumped', { count: event.rsvpCount })} />;
  if (!preview?.count) return null;
  const names = preview.first.map(({ displayName, plusOnes }) => withParty(displayName, plusOnes));
  return (
    <Band
      text={t(event.priceCents > 0 ? 'form.willBeOffered' : 'form.willGetIn', {
        names: listNames(names, preview.count),
      })}
    />
  );
}

function RareFields({ form }) {
  const { t } = useTranslation('events');
  const { startsAt, cost } = form.values;
  return (
    <>
      <Stepper
        label={t('form.plusOnes')}
        hint={t('form.plusOnesHint')}
        max={MAX_PLUS_ONES}
        {...form.field('maxPlusOnes')}
      />
      <OptionalTimeField
        toggle={{ label: t('form.openLater'), hint: t('form.openLaterHint') }}
        label={t('form.opens')}
        suggested={shiftWallClock(startsAt, -SUGGESTED_OPENING)}
        {...form.field('rsvpOpensAt')}
      />
      <BeforeStartField
        label={t('form.closes')}
        presets={[0, HOUR, 3 * HOUR, DAY]}
        {...form.field('rsvpClosesAt')}
      />
      {cost === 'card' && (
        <BeforeStartField
          label={t('form.refundUntil')}
          presets={[0, 6 * HOUR, DAY, 2 * DAY, 7 * DAY]}
          {...form.field('refundUntil')}
        />
      )}
    </>
  );
}

/** Capacity and cost, with the rarer settings folded away. `event` is the one being edited. */
export function SpotFields({ form, group, event }) {
  const { t } = useTranslation('events');
  const { selling } = useConfig();
  const describe = useBeforeStart();
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && RARE_FIELDS.some((name) => form.errors[name])) setUnfolded(true);
  const { cost, capacity, startsAt, rsvpOpensAt } = form.values;
  const costs = ['free', 'venue', ...(selling || cost === 'card' ? ['card'] : [])];

  return (
    <>
      <TextField
        label={t('form.capacity')}
        hint={t('form.capacityHint')}
        inputMode="numeric"
        {...form.field('capacity')}
      />
      {event && <CapacityEffect event={event} capacity={readCount(capacity)} />}
      <ChipGroup
        label={t('form.cost.label')}
        options={costs.map((value) => ({ value, label: t(`form.cost.${value}`) }))}
        {...form.field('cost')}
      />
      {cost !== 'free' && (
        <PriceField
          label={t('form.price')}
          currency={group.currency}
          {...form.field(cost === 'card' ? 'priceCents' : 'venueFeeCents')}
        />
      )}
      {cost === 'card' && <PayoutPrompt group={group} form={form} />}
      {isUnfolded ? (
        <RareFields form={form} />
      ) : (
        <>
          {rsvpOpensAt !== null && (
            <Text variant="small" color="muted">
              {t('form.opensSummary', { before: describe(wallClockGap(rsvpOpensAt, startsAt)) })}
            </Text>
          )}
          <Button
            small
            kind="quiet"
            icon={SlidersHorizontal}
            label={t('form.more')}
            onPress={() => setUnfolded(true)}
          />
        </>
      )}
    </>
  );
}
