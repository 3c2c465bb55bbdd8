import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onAppFocus = (notify) => focusManager.subscribe(notify);

/** Whether the person can see this screen: it is on top, and the app is not in the background. */
export function useInFront() {
  const appInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}
