import { ADMISSIONS, AUDIENCES } from '@activity-group-events/core/queue/admission.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { DateTimeField } from '../fields/DateTimeField';
import { ChipGroup, Field, OptionCard, TextField } from '../ui';
import { suggestOpening } from './formValues';

/** "Who gets the spots?" Taking turns brings the settings that it needs with it. */
export function AdmissionField({ form }) {
  const { t } = useTranslation('organizing');
  const { admission, rsvpOpensAt } = form.values;
  const label = t('form.admission.label');
  function choose(chosen) {
    const needed = { rsvpOpensAt: rsvpOpensAt ?? suggestOpening(form.values), maxPlusOnes: 0 };
    form.setMany({ admission: chosen, ...(chosen === 'turns' && needed) });
  }
  return (
    <>
      <Field label={label} error={form.errors.admission}>
        <View role="radiogroup" aria-label={label} style={layout.stack}>
          {ADMISSIONS.map((each) => (
            <OptionCard
              key={each}
              selected={each === admission}
              onPress={() => choose(each)}
              {...t(`form.admission.${each}`, { returnObjects: true })}
            />
          ))}
        </View>
      </Field>
      {admission === 'turns' && (
        <DateTimeField
          label={t('form.givenOut')}
          hint={t('form.givenOutHint')}
          {...form.field('rsvpOpensAt')}
        />
      )}
    </>
  );
}

export function AudienceField({ form, group }) {
  const { t } = useTranslation('organizing');
  const field = form.field('audience');
  // In a private group, anyone who can see the date is a member.
  const isPrivate = group.visibility === 'private';
  const options = AUDIENCES.filter((value) => !isPrivate || value !== 'anyone').map((value) => ({
    value,
    label: t(`form.audience.${value}`),
  }));
  const value = isPrivate && field.value === 'anyone' ? 'members' : field.value;
  return <ChipGroup label={t('form.audience.label')} options={options} {...field} value={value} />;
}

export function MinimumField({ form }) {
  const { t } = useTranslation('organizing');
  return (
    <TextField
      label={t('form.minimum')}
      hint={t('form.minimumHint')}
      inputMode="numeric"
      {...form.field('minimum')}
    />
  );
}
