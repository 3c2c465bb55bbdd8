import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { useSessionStore } from '../stores/session';
import { getCached } from './cache';
import { logger } from './logger';
import { currentPath, goHome, goTo, navigationRef, untilNavigable } from './navigation';

const PENDING_LINK = 'pending-link';
const ENTRY_SCREENS = ['SignIn', 'Onboarding'];

/** What a visitor tapped before signing in. Unlike the link, it does not outlive the app. */
let pendingAction = null;

/** The same as data, `{name, input, path}`, for a sign-in that leaves the page and so loses functions. */
let pendingTap = null;
let returnedTap = null;

export const readPendingTap = () => pendingTap;

export const restorePendingTap = (tap) => void (pendingTap = tap);

/** Gives the tap once, and only to the screen that the sign-in came back to. */
export function takeReturnedTap(name, routeKey) {
  const tap = returnedTap;
  if (tap?.name !== name || tap.routeKey !== routeKey) return null;
  returnedTap = null;
  return tap;
}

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

export function forgetDestination() {
  pendingAction = pendingTap = null;
  return AsyncStorage.removeItem(PENDING_LINK);
}

function leaveEntryScreens() {
  const { routes } = navigationRef.getRootState();
  const entering = routes.filter(({ name }) => ENTRY_SCREENS.includes(name)).length;
  if (entering === routes.length) goHome();
  else if (entering > 0) navigationRef.dispatch(StackActions.pop(entering));
}

async function takeNextStep() {
  const entryScreen = nextEntryScreen();
  if (entryScreen) return showEntryScreen(entryScreen);

  const [action, tap] = [pendingAction, pendingTap];
  const path = await AsyncStorage.getItem(PENDING_LINK);
  await forgetDestination();
  leaveEntryScreens();
  if (path) goTo(path);
  if (action) action();
  else if (tap && tap.path === path)
    returnedTap = { ...tap, routeKey: navigationRef.getCurrentRoute().key };
}

let lastTurn = Promise.resolve();

// A cold start can bring a tapped notification, a refused token and a stored link all at once.
function inTurn(task) {
  lastTurn = lastTurn.then(untilNavigable).then(task).catch(logger.error);
  return lastTurn;
}

/** Takes the next step: sign-in, onboarding, or on to where the person was heading. */
export const continueEntry = () => inTurn(takeNextStep);

/** Opens an app path as a signed-in person, whatever has to happen first. */
export const openLink = (path) =>
  inTurn(async () => {
    pendingAction = pendingTap = null;
    await AsyncStorage.setItem(PENDING_LINK, path);
    await takeNextStep();
  });

/** Picks up a link from before the app was closed, unless it has been opened at another. */
export const resumePendingLink = () =>
  inTurn(async () => {
    const atHome = ['Home', 'Tabs'].includes(navigationRef.getRootState().routes.at(-1).name);
    if (atHome && (await AsyncStorage.getItem(PENDING_LINK))) await takeNextStep();
  });

/** Goes through sign-in or onboarding, and then comes back to the screen that is open now. */
export const enterAndReturn = () =>
  inTurn(async () => {
    if (!isEntering()) await AsyncStorage.setItem(PENDING_LINK, currentPath());
    await takeNextStep();
  });

/** Runs `action` now or, for a visitor, once they have signed in and come back. */
export function requireSignIn(action, tap = null) {
  if (!nextEntryScreen()) return action?.();
  pendingAction = action;
  pendingTap = tap && { ...tap, path: currentPath() };
  return enterAndReturn();
}
