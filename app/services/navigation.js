import {
  createNavigationContainerRef,
  getPathFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Filled in by the navigator, which imports every screen and so cannot be imported by them. */
export const pathConfig = { screens: {} };

/** Screens mount, and notifications are tapped, before the navigator can be used. */
export const untilNavigable = () =>
  navigationRef.isReady() || new Promise((resolve) => navigationRef.addListener('ready', resolve));

export const currentPath = () => getPathFromState(navigationRef.getRootState(), pathConfig);

/** Opens the screen at an app path, such as `/event/…`. */
export function goTo(path) {
  if (path === currentPath()) return;
  const [{ name, params, state }] = getStateFromPath(path, pathConfig).routes;
  if (state) {
    const [tab] = state.routes;
    navigationRef.navigate(name, { screen: tab.name, params: tab.params }, { pop: true });
  } else {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

export const goHome = () => navigationRef.resetRoot({ index: 0, routes: [{ name: 'Home' }] });

/** A screen opened from a link has nothing beneath it, and leads home. */
export function goBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else goHome();
}
