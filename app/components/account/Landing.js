import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { layout, space } from '../../styles/theme';
import { Button, Header, IconDisc, Logo, HiddenWhenNarrow, Screen, Text } from '../ui';
import { LegalLinks } from './LegalLinks';
import { ProviderButton } from './ProviderButton';

const SHOWN = ['soccer', 'tennis', 'running', 'yoga', 'cycling'].map(activityOf);

export function Landing({ onEmail, onUnproved }) {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header close />}>
      <View style={styles.hero}>
        <Logo size={88} />
        <Text variant="display" center>
          {t('common:appName')}
        </Text>
        <Text color="muted" center>
          {t('signIn.pitch')}
        </Text>
        <HiddenWhenNarrow>
          <View style={layout.row}>
            {SHOWN.map(({ id, icon, color }) => (
              <IconDisc key={id} icon={icon} color={color} size={44} />
            ))}
          </View>
        </HiddenWhenNarrow>
      </View>
      <View style={layout.stack}>
        <Button icon={Mail} label={t('signIn.withEmail')} onPress={onEmail} />
        <ProviderButton onUnproved={onUnproved} />
        <LegalLinks agreeing />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    ...layout.center,
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingBottom: space.xl,
  },
});
