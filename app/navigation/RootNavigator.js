import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useLacksName } from '../hooks/useSession';
import { HomeScreen } from '../screens/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { enterAndReturn, resumePendingLink } from '../services/links';
import { navigationRef } from '../services/navigation';
import { endRefusedSession } from '../services/session';
import { useSessionStore } from '../stores/session';
import { colors } from '../styles/theme';
import { moveFocus } from './focus';
import { SignedInGate } from './gates';
import { linking } from './linking';
import { routes } from './routes';
import { screenOf } from './screenOf';

const Stack = createNativeStackNavigator();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

const signedInOnly = ({ children }) => <SignedInGate>{children}</SignedInGate>;

/** Leads to sign-in when the token is refused, and to onboarding when that was left unfinished. */
function useEntryWatch() {
  const refused = useSessionStore((session) => session.refused);
  const unfinished = useLacksName();

  useEffect(() => void resumePendingLink(), []);
  useEffect(() => {
    if (refused) endRefusedSession();
    else if (unfinished) enterAndReturn();
  }, [refused, unfinished]);
}

export function RootNavigator() {
  const { t } = useTranslation();
  useEntryWatch();
  const still = useReducedMotion();
  const slide = (animation) => ({ animation: still ? 'none' : animation, animationDuration: 250 });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onStateChange={moveFocus}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} options={slide('none')} />
        <Stack.Screen name="Tabs" getComponent={() => screenOf('Tabs')} options={slide('fade')} />
        {routes.map(({ name, signedIn, sheet }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => screenOf(name)}
            layout={signedIn ? signedInOnly : undefined}
            options={slide(sheet ? 'slide_from_bottom' : 'slide_from_right')}
          />
        ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
