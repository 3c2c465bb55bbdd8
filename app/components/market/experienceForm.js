import { EXPERIENCE_FORMATS } from '@activity-group-events/core/schemas/market.js';
import { useTranslation } from 'react-i18next';
import { useExperience, useExperienceForm, useHosts } from '../../hooks/market/useExperiences';
import { readCount } from '../../utils/numbers';
import { ChipGroup, TextField } from '../ui';
import { SalePriceField } from './SaleForm';

function FormatField({ form }) {
  const { t } = useTranslation('market');
  return (
    <ChipGroup
      label={t('experience.format')}
      options={EXPERIENCE_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
      {...form.field('format')}
    />
  );
}

function TermFields({ form, group }) {
  const { t } = useTranslation('market');
  const hosts = useHosts(group.id);
  return (
    <>
      <ChipGroup
        label={t('experience.host')}
        hint={t('experience.hostHint')}
        options={hosts.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
        {...form.field('hostId')}
      />
      <TextField
        label={t('experience.duration')}
        inputMode="numeric"
        {...form.field('durationMin')}
      />
      <SalePriceField form={form} group={group} />
    </>
  );
}

export const experienceForm = {
  name: 'experience',
  screen: 'Experience',
  useItem: useExperience,
  useItemForm: useExperienceForm,

  valuesOf: (experience, group) => ({
    format: experience?.format ?? EXPERIENCE_FORMATS[0],
    hostId: experience?.hostId ?? group.myMembership.userId,
    durationMin: String(experience?.durationMin ?? 60),
  }),

  toInput: ({ durationMin }) => ({ durationMin: readCount(durationMin) }),

  steps: ({ what, item, ...props }) => [
    {
      name: 'what',
      fields: ['format', 'title', 'description'],
      content: (
        <>
          {!item && <FormatField {...props} />}
          {what}
        </>
      ),
    },
    {
      name: 'terms',
      fields: ['hostId', 'durationMin', 'priceCents'],
      content: <TermFields {...props} />,
    },
  ],
};
