import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export function UnreadMark({ style }) {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('unread')} style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: space.xs,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.magenta,
  },
});
