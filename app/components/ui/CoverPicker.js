import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpload } from '../../hooks/useUpload';
import { layout, radius } from '../../styles/theme';
import { Button } from './Button';
import { Cover } from './Cover';
import { Field } from './Field';

export function CoverPicker({ label, value, onChange, error, activityType }) {
  const { t } = useTranslation();
  const { pick, busy } = useUpload();

  async function choose() {
    const url = await pick();
    if (url) onChange(url);
  }

  return (
    <Field label={label} error={error}>
      <Cover url={value} activityType={activityType} height={150} style={styles.preview} />
      <View style={layout.wrap}>
        <Button
          small
          online
          kind="quiet"
          icon={Camera}
          label={t(value ? 'photo.change' : 'photo.add')}
          busy={busy}
          onPress={choose}
        />
        {value ? (
          <Button small kind="ghost" label={t('photo.remove')} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.md } });
