import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '../../hooks/useSession';
import { enterAndReturn } from '../../services/links';
import { layout, size, space } from '../../styles/theme';
import { InboxBell } from './InboxBell';
import { IconButton } from './Button';
import { GlowLine } from './Gradient';
import { Wordmark } from './Wordmark';

/** The head of a footer screen. Its children are actions beside the bell. */
export function TopHeader({ children }) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  return (
    <>
      <View style={styles.header}>
        <View style={layout.fill}>
          <Wordmark />
        </View>
        {children}
        {signedIn ? (
          <InboxBell />
        ) : (
          <IconButton icon={LogIn} label={t('signIn')} onPress={enterAndReturn} />
        )}
      </View>
      <GlowLine />
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, height: size.header, paddingHorizontal: space.md },
});
