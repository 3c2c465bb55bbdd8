import { capacity as capacitySchema } from '@activity-group-events/core/schemas/events.js';
import { useTranslation } from 'react-i18next';
import { useCapacityPreview } from '../../hooks/events/useQueuePreview';
import { useConfig } from '../../hooks/useConfig';
import { readCount } from '../../utils/numbers';
import { PriceField } from '../fields/PriceField';
import { PayoutPrompt } from '../items/PayoutPrompt';
import { Band, ChipGroup, TextField } from '../ui';
import { listNames, withParty } from './describe';
import { MoreSettings } from './MoreSettings';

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

/** Capacity and cost, with the rarer settings folded away. `event` is the one being edited. */
export function SpotFields({ form, group, event }) {
  const { t } = useTranslation('events');
  const { selling } = useConfig();
  const { cost, capacity } = form.values;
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
      <MoreSettings form={form} group={group} />
    </>
  );
}
