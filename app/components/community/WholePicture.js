import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '../ui';

/** A message's picture, if it has one, without the bubble's cropping. */
export function WholePicture({ url }) {
  const { t } = useTranslation('community');
  if (!url) return null;
  return (
    <Picture url={url} label={t('chat.picture')} contentFit="contain" style={styles.picture} />
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 1 } });
