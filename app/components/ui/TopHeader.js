import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '../../hooks/useSession';
import { layout, size, space } from '../../styles/theme';
import { InboxBell } from './InboxBell';
import { GlowLine } from './Gradient';
import { SignInButton } from './SignInButton';
import { Wordmark } from './Wordmark';

/** The head of a footer screen. Its children are actions beside the bell. */
export function TopHeader({ children }) {
  const signedIn = useSignedIn();
  return (
    <>
      <View style={styles.header}>
        <View style={layout.fill}>
          <Wordmark />
        </View>
        {children}
        {signedIn && <InboxBell />}
        <SignInButton />
      </View>
      <GlowLine />
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, height: size.header, paddingHorizontal: space.md },
});
