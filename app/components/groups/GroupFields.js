import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { roughly } from '../../utils/places';
import { CoverPicker, OptionCard, TextField } from '../ui';

const VISIBILITY_ICONS = { public: Globe, private: Lock };

/** On screen `city` is the whole chosen place, so that the server's word on it lands there. */
export const toGroupInput = ({ city, ...values }) => ({
  ...values,
  city: city?.label,
  lat: roughly(city?.lat),
  lng: roughly(city?.lng),
});

export function NameFields({ form }) {
  const { t } = useTranslation('groups');
  return (
    <>
      <TextField
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField
        multiline
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        {...form.field('description')}
      />
    </>
  );
}

export function CoverField({ form }) {
  const { t } = useTranslation('groups');
  const [activityType] = form.values.activityTypes;
  return (
    <CoverPicker label={t('form.cover')} activityType={activityType} {...form.field('coverUrl')} />
  );
}

export function VisibilityField({ form }) {
  const { t } = useTranslation('groups');
  return (
    <View role="radiogroup" aria-label={t('form.visibility')} style={layout.stack}>
      {Object.entries(VISIBILITY_ICONS).map(([visibility, icon]) => (
        <OptionCard
          key={visibility}
          icon={icon}
          title={t(`form.${visibility}`)}
          body={t(`form.${visibility}Body`)}
          selected={form.values.visibility === visibility}
          onPress={() => form.set('visibility', visibility)}
        />
      ))}
    </View>
  );
}
