import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { API_URL } from '../config';
import { useMe } from '../hooks/useSession';
import { HomeScreen } from '../screens/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { enterAndReturn, isOnboarded, resumePendingLink } from '../services/links';
import { navigationRef, pathConfig } from '../services/navigation';
import { endRefusedSession } from '../services/session';
import { useSessionStore } from '../stores/session';
import { colors } from '../styles/theme';
import { moveFocus } from './focus';
import { SignedInGate } from './gates';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';
import { tabs } from './tabs';

const Stack = createNativeStackNavigator();

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

pathConfig.screens = {
  Home: '',
  Tabs: { screens: pathsOf(tabs) },
  ...pathsOf(routes),
  NotFound: '*',
};

const linking = {
  prefixes: [createURL('/'), API_URL],
  config: pathConfig,
  // By default a link is dropped when a slow cold start takes over 150 ms to report it.
  getInitialURL: () => Linking.getInitialURL(),
  // The provider's answer belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes('provider-return'),
};

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

const signedInOnly = ({ children }) => <SignedInGate>{children}</SignedInGate>;

/** Leads to sign-in when the token is refused, and to onboarding when that was left unfinished. */
function useEntryWatch() {
  const refused = useSessionStore((session) => session.refused);
  const me = useMe();
  const unfinished = me !== null && !isOnboarded(me);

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
        <Stack.Screen name="Tabs" component={TabNavigator} options={slide('fade')} />
        {routes.map(({ name, component, signedIn, sheet }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={signedIn ? signedInOnly : undefined}
            options={slide(sheet ? 'slide_from_bottom' : 'slide_from_right')}
          />
        ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
