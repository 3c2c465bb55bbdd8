import { trimLink } from '@activity-group-events/core/links.js';
import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { API_URL } from '../config';
import { pathConfig, untilNavigable } from '../services/navigation';
import { routes } from './routes';
import { tabs } from './tabs';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

pathConfig.screens = {
  Home: '',
  Tabs: { screens: pathsOf(tabs) },
  ...pathsOf(routes),
  NotFound: '*',
};

let openInNavigator = null;

// The navigator would listen only once it is drawn, and drop a link that came before it was ready.
Linking.addEventListener('url', async ({ url }) => {
  await untilNavigable();
  openInNavigator?.(url);
});

/** How links lead to screens. In a browser the navigator follows the address bar by itself. */
export const linking = {
  prefixes: [createURL('/'), API_URL],
  config: pathConfig,
  getStateFromPath: (path, config) => getStateFromPath(trimLink(path), config),
  // By default a link is dropped when a slow cold start takes over 150 ms to report it.
  getInitialURL: () => Linking.getInitialURL(),
  subscribe(listener) {
    openInNavigator = listener;
    return () => (openInNavigator = null);
  },
  // The provider's answer belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes('provider-return'),
};
