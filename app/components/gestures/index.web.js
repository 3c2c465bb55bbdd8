import { create } from 'zustand';

// The libraries for dragging are a third of the app's code. They come in a second file, which is
// fetched while the first one starts.

const RETRY_MS = 3000;

const useViewsStore = create(() => ({ views: null }));

const fetchViews = () =>
  import('./views').then(
    (views) => useViewsStore.setState({ views }),
    () => setTimeout(fetchViews, RETRY_MS),
  );

fetchViews();

const onceFetched = (name) =>
  function FetchedView(props) {
    const View = useViewsStore(({ views }) => views?.[name]);
    return View ? <View {...props} /> : null;
  };

export const DrawnMap = onceFetched('DrawnMap');
export const Sheet = onceFetched('Sheet');

// A browser needs no root for gestures.
export { View as GestureRoot } from 'react-native';
