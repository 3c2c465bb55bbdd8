import { MAX_PLUS_ONES } from '@activity-group-events/core/queue/spots.js';
import { DAY, HOUR, WEEK } from '@activity-group-events/core/time.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCount } from '../../utils/numbers';
import { wallClockGap } from '../../utils/wallClock';
import { OptionalTimeField } from '../fields/OptionalTimeField';
import { Button, ChipGroup, Note, Stepper } from '../ui';
import { AdmissionField, AudienceField, MinimumField } from './AdmissionFields';
import { suggestOpening } from './formValues';

const RARE_FIELDS = [
  'admission',
  'audience',
  'minimum',
  'maxPlusOnes',
  'rsvpOpensAt',
  'rsvpClosesAt',
  'refundUntil',
];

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

/** Says what is folded away and not as usual. */
function RareSummary({ values: { admission, audience, minimum, startsAt, rsvpOpensAt } }) {
  const { t } = useTranslation('organizing');
  const describe = useBeforeStart();
  const sentences = [
    rsvpOpensAt !== null &&
      t(`form.summary.${admission === 'turns' ? 'turns' : 'opens'}`, {
        before: describe(wallClockGap(rsvpOpensAt, startsAt)),
      }),
    audience !== 'anyone' && t(`form.summary.${audience}`),
    readCount(minimum) > 1 && t('form.summary.minimum', { count: readCount(minimum) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Note variant="small">{[...sentences, t('form.summary.change')].join(' ')}</Note>;
}

function RareFields({ form, group }) {
  const { t } = useTranslation('events');
  const { admission, cost } = form.values;
  return (
    <>
      <AdmissionField form={form} />
      {admission !== 'turns' && (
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
            suggested={suggestOpening(form.values)}
            {...form.field('rsvpOpensAt')}
          />
        </>
      )}
      <AudienceField form={form} group={group} />
      <MinimumField form={form} />
      <BeforeStartField
        label={t('form.closes')}
        presets={[0, HOUR, 3 * HOUR, DAY]}
        {...form.field('rsvpClosesAt')}
      />
      {cost === 'card' && (
        <BeforeStartField
          label={t('form.refundUntil')}
          presets={[0, 6 * HOUR, DAY, 2 * DAY, WEEK]}
          {...form.field('refundUntil')}
        />
      )}
    </>
  );
}

/** The optional settings, folded away until they are wanted or have a fault. */
export function MoreSettings({ form, group }) {
  const { t } = useTranslation('events');
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && RARE_FIELDS.some((name) => form.errors[name])) setUnfolded(true);
  if (isUnfolded) return <RareFields form={form} group={group} />;
  return (
    <>
      <RareSummary values={form.values} />
      <Button
        small
        kind="quiet"
        icon={SlidersHorizontal}
        label={t('form.more')}
        onPress={() => setUnfolded(true)}
      />
    </>
  );
}
