import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import logo from '../../assets/logo.png';
import { layout } from '../../styles/theme';
import { Text } from './Text';

export function Logo({ size }) {
  return <Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />;
}

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Logo size={34} />
      <View style={layout.shrink}>
        <Text variant="rowTitle" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {t('wordmark.first')}
        </Text>
        <Text variant="tag" color="accent" allowFontScaling={false} style={styles.second}>
          {t('wordmark.second')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { lineHeight: 20, letterSpacing: -0.4 },
  second: { lineHeight: 13, letterSpacing: 3 },
});
