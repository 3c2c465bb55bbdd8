import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LOGO } from '../../constants/logo';
import { colors, layout } from '../../styles/theme';
import { Text } from './Text';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {LOGO.map(({ color, ...circle }) => (
        <Circle key={color} fill={colors[color]} {...circle} />
      ))}
    </Svg>
  );
}

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Logo size={34} />
      <View style={layout.shrink}>
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {t('wordmark.first')}
        </Text>
        <Text variant="tag" color="accent" maxFontSizeMultiplier={1.2} style={styles.second}>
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
