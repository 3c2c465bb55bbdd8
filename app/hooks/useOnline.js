import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

/** Whether a control is unusable: `online` marks one that needs the server. */
export function useUnusable({ disabled, online }) {
  const connected = useOnline();
  return Boolean(disabled || (online && !connected));
}
