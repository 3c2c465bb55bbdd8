export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { bottomSheet, gestureHandler } from './libraries';

/** Marks a component that calls the libraries. A phone has them from the start. */
export const withGestures = (Component) => Component;
