import { findActivityTypes } from '@activity-group-events/core/activityTypes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITIES, activityOf, COMMON_ACTIVITIES } from '../../constants/activities';
import { layout } from '../../styles/theme';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field, FormError } from './Field';
import { Note } from './Text';
import { SearchField } from './TextField';

/** `value` is a list of ids or, with `single`, one id or null. `first` ids lead the short list. */
export function ActivityPicker({ label, value, onChange, error, single, first = [] }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [showingAll, setShowingAll] = useState(false);
  const chosen = [value ?? []].flat();
  // Chips keep their places while they are switched on and off.
  const [chosenAtFirst] = useState(chosen);

  const wanted = search.trim();
  const short = [...new Set([...first, ...chosenAtFirst, ...COMMON_ACTIVITIES, ...chosen])];
  const shown =
    wanted || showingAll
      ? findActivityTypes(wanted).map(({ id }) => activityOf(id))
      : short.map(activityOf);

  function toggle(id) {
    const others = chosen.filter((other) => other !== id);
    if (single) onChange(value === id ? null : id);
    else onChange(others.length < chosen.length ? others : [...others, id]);
  }

  return (
    <Field label={label} style={layout.stack}>
      <SearchField label={t('activities.search')} value={search} onChange={setSearch} />
      <FormError message={error} />
      <View role={single ? 'radiogroup' : 'group'} aria-label={label} style={layout.wrap}>
        {shown.map(({ id, label: name, icon, color }) => (
          <Chip
            key={id}
            role={single ? 'radio' : 'checkbox'}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
            label={name}
            icon={icon}
            color={color}
          />
        ))}
      </View>
      {shown.length === 0 && <Note>{t('activities.none')}</Note>}
      {!wanted && (
        <Button
          small
          kind="ghost"
          label={
            showingAll ? t('activities.fewer') : t('activities.all', { count: ACTIVITIES.length })
          }
          onPress={() => setShowingAll(!showingAll)}
        />
      )}
    </Field>
  );
}
