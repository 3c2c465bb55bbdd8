import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { layout } from '../../styles/theme';
import { Button, Text } from '../ui';

/** The operator's terms and privacy policy, where they have published them. */
export function LegalLinks({ agreeing }) {
  const { t } = useTranslation('account');
  const config = useConfig();
  const pages = ['termsUrl', 'privacyUrl'].filter((page) => config[page]);
  if (pages.length === 0) return null;

  return (
    <View>
      {agreeing && (
        <Text variant="small" color="muted" center>
          {t('legal.agree')}
        </Text>
      )}
      <View style={styles.links}>
        {pages.map((page) => (
          <Button
            key={page}
            small
            kind="ghost"
            role="link"
            label={t(`legal.${page}`)}
            onPress={() => Linking.openURL(config[page])}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { ...layout.wrap, justifyContent: 'center', gap: 0 } });
