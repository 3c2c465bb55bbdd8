import { laterFile } from '../../utils/laterFile';

// The libraries for dragging are a third of the app's code, and no first screen needs them.
const file = laterFile(() => import('./libraries'));

export const fetchGestures = file.fetch;
export const bottomSheet = () => file.get().bottomSheet();
export const gestureHandler = () => file.get().gestureHandler();

/** Marks a component that calls the libraries. It is drawn once they have come. */
export const withGestures = (Component) =>
  function WithGestures(props) {
    return file.useExports() && <Component {...props} />;
  };

// A browser needs no root for gestures.
export { View as GestureRoot } from 'react-native';
