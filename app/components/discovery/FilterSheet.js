import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useSession';
import { changeDiscover } from '../../stores/discover';
import { layout } from '../../styles/theme';
import { ActivityPicker, Button, Divider, RadiusPicker, Sheet } from '../ui';

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ open, radiusKm, activityType, onClose }) {
  const { t } = useTranslation('discovery');
  const me = useMe();
  const reset = () =>
    changeDiscover({ radiusKm: null, activityType: null, day: null, hasSpots: false });
  const footer = (
    <View style={layout.buttons}>
      <Button kind="ghost" label={t('filters.reset')} onPress={reset} />
      <Button label={t('filters.apply')} onPress={onClose} style={layout.grow} />
    </View>
  );

  return (
    <Sheet open={open} title={t('filters.title')} footer={footer} onClose={onClose}>
      <RadiusPicker value={radiusKm} onChange={(km) => changeDiscover({ radiusKm: km })} />
      <Divider />
      <ActivityPicker
        single
        label={t('filters.activity')}
        first={me?.interests}
        value={activityType}
        onChange={(type) => changeDiscover({ activityType: type })}
      />
    </Sheet>
  );
}
