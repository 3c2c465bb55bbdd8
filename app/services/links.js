import { StackActions } from '@react-navigation/native';
import { useSessionStore } from '../stores/session';
import { getCached } from './cache';
import { clearDestination, keepDestination, readDestination } from './destination';
import { logger } from './logger';
import { currentPath, goHome, goTo, navigationRef, untilNavigable } from './navigation';

const ENTRY_SCREENS = ['SignIn', 'SignInLink', 'Onboarding'];

/** What a visitor tapped before signing in. Unlike the link, it does not outlive the app. */
let pendingAction = null;

/** The stored tap, for a sign-in that left the page and so lost the function above. */
let returnedTap = null;

/** Gives the tap once, and only to the screen that the sign-in came back to. */
export function takeReturnedTap(name, routeKey) {
  const tap = returnedTap;
  if (tap?.name !== name || tap.routeKey !== routeKey) return null;
  returnedTap = null;
  return tap;
}

export const isOnboarded = (user) => Boolean(user?.displayName);

/** The screen that the person must pass before they can act, if any. */
function nextEntryScreen() {
  if (!useSessionStore.getState().token) return 'SignIn';
  const me = getCached('/me');
  return me && !isOnboarded(me) ? 'Onboarding' : null;
}

const isEntering = () => ENTRY_SCREENS.includes(navigationRef.getCurrentRoute()?.name);

function showEntryScreen(name) {
  const shown = navigationRef.getCurrentRoute().name;
  if (shown === name || (shown === 'SignInLink' && name === 'SignIn')) return;
  navigationRef.dispatch(isEntering() ? StackActions.replace(name) : StackActions.push(name));
}

export function forgetDestination() {
  pendingAction = null;
  return clearDestination();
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

  const action = pendingAction;
  const { path, tap } = await readDestination();
  await forgetDestination();
  leaveEntryScreens();
  // Without a path, another tab may have got there first, and done what was tapped.
  if (!path) return;
  goTo(path);
  if (action) action();
  else if (tap) returnedTap = { ...tap, routeKey: navigationRef.getCurrentRoute().key };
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
    pendingAction = null;
    await keepDestination(path);
    await takeNextStep();
  });

/** Picks up a link from before the app was closed, unless it has been opened at another. */
export const resumePendingLink = () =>
  inTurn(async () => {
    const atHome = ['Home', 'Tabs'].includes(navigationRef.getRootState().routes.at(-1).name);
    if (atHome && (await readDestination()).path) await takeNextStep();
  });

async function enterFromHere(action = null, tap = null) {
  if (!isEntering()) {
    pendingAction = action;
    await keepDestination(currentPath(), tap);
  }
  await takeNextStep();
}

/** Goes through sign-in or onboarding, and then comes back to the screen that is open now. */
export const enterAndReturn = () => inTurn(() => enterFromHere());

let lastClosedScreen = null;

/** For a screen that turned a visitor away, who may be a member. Whoever backs out is not asked again. */
export const enterOnceAndReturn = () =>
  inTurn(async () => {
    const { key } = navigationRef.getCurrentRoute();
    if (!nextEntryScreen() || isEntering() || key === lastClosedScreen) return;
    lastClosedScreen = key;
    await enterFromHere();
  });

/** Runs `action` now or, for a visitor, once they have signed in and come back. */
export const requireSignIn = (action, tap) =>
  nextEntryScreen() ? inTurn(() => enterFromHere(action, tap)) : action?.();
