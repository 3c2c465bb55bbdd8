import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { useSessionStore } from '../stores/session';
import { getCached } from './cache';
import { currentPath, goTo, navigationRef } from './navigation';

const PENDING_LINK = 'pending-link';
const ENTRY_SCREENS = ['SignIn', 'Onboarding'];

/** What a visitor tapped before signing in. Unlike the link, it does not outlive the app. */
let pendingAction = null;

export const isOnboarded = (user) => Boolean(user?.displayName) && user.interests.length > 0;

/** The screen that the person must pass before they can act, if any. */
function nextEntryScreen() {
  if (!useSessionStore.getState().token) return 'SignIn';
  const me = getCached('/me');
  return me && !isOnboarded(me) ? 'Onboarding' : null;
}

const isEntering = () => ENTRY_SCREENS.includes(navigationRef.getCurrentRoute()?.name);

function showEntryScreen(name) {
  if (navigationRef.getCurrentRoute().name === name) return;
  navigationRef.dispatch(isEntering() ? StackActions.replace(name) : StackActions.push(name));
}

/** Takes the next step: sign-in, onboarding, or on to where the person was heading. */
export async function continueEntry() {
  const entryScreen = nextEntryScreen();
  if (entryScreen) return showEntryScreen(entryScreen);

  const action = pendingAction;
  const path = await AsyncStorage.getItem(PENDING_LINK);
  await forgetDestination();
  const { routes } = navigationRef.getRootState();
  const kept = routes.filter(({ name }) => !ENTRY_SCREENS.includes(name));
  if (kept.length === 0) navigationRef.resetRoot({ index: 0, routes: [{ name: 'Home' }] });
  else if (kept.length < routes.length) {
    navigationRef.dispatch(StackActions.pop(routes.length - kept.length));
  }
  if (path) goTo(path);
  action?.();
}

export function forgetDestination() {
  pendingAction = null;
  return AsyncStorage.removeItem(PENDING_LINK);
}

/** Opens an app path as a signed-in person, whatever has to happen first. */
export async function openLink(path) {
  await AsyncStorage.setItem(PENDING_LINK, path);
  if (navigationRef.isReady()) await continueEntry();
}

/** Picks up a link that arrived before the navigator was ready, or before the app was closed. */
export async function resumePendingLink() {
  if (await AsyncStorage.getItem(PENDING_LINK)) await continueEntry();
}

/** Goes through sign-in or onboarding, and then comes back to the screen that is open now. */
export async function enterAndReturn() {
  const path = isEntering() ? null : currentPath();
  if (path && path !== '/' && !(await AsyncStorage.getItem(PENDING_LINK))) {
    await AsyncStorage.setItem(PENDING_LINK, path);
  }
  await continueEntry();
}

/** Runs `action` now or, for a visitor, once they have signed in and come back. */
export function requireSignIn(action) {
  if (!nextEntryScreen()) return action?.();
  pendingAction = action;
  return enterAndReturn();
}
