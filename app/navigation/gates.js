import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Header, Loaded, Screen, SignInPrompt, TopHeader } from '../components/ui';
import { useInterestsPrompt } from '../hooks/account/useInterestsPrompt';
import { useMeQuery, useSignedIn } from '../hooks/useSession';
import { enterAndReturn } from '../services/links';
import { layout } from '../styles/theme';

/** The prompt to sign in, once it is certain that the person has not. */
function Closed(prompt) {
  const me = useMeQuery();
  if (!me.isEnabled) return <SignInPrompt {...prompt} />;
  return <Loaded query={me}>{() => <SignInPrompt {...prompt} />}</Loaded>;
}

/** Takes a visitor who opens a screen for signed-in people through sign-in and back. */
export function SignedInGate({ children }) {
  const signedIn = useSignedIn();
  const [arrivedAsVisitor] = useState(!useMeQuery().isEnabled);

  useEffect(() => {
    if (arrivedAsVisitor) enterAndReturn();
  }, [arrivedAsVisitor]);

  if (signedIn) return children;
  return (
    <Screen header={<Header />}>
      <Closed />
    </Screen>
  );
}

/** Shows a visitor what a footer screen is for, in place of the screen. */
export function TabGate({ tab, children }) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  useInterestsPrompt(tab.name === 'Discover');
  // On the web the other tabs stay in the page, where the keyboard would reach them.
  const hidden = !useIsFocused() && Platform.OS === 'web';

  return (
    <View style={[layout.fill, hidden && styles.hidden]}>
      {signedIn || !tab.signedIn ? (
        children
      ) : (
        <Screen tab header={<TopHeader />}>
          <Closed icon={tab.icon} {...t(`visitor.${tab.name}`, { returnObjects: true })} />
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } });
