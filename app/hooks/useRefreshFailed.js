import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from '../services/cache';

const queries = queryClient.getQueryCache();

const subscribe = (onChange) => queries.subscribe(notifyManager.batchCalls(onChange));

// No connection has the Offline bar, a refusal its own screen, and a later page its own Retry.
const isServerTrouble = ({ code, status }) => code === 'timeout' || status === 429 || status >= 500;

const showsOldData = (query) => {
  const { data, error, fetchMeta } = query.state;
  return error && isServerTrouble(error) && data && !fetchMeta?.fetchMore && query.isActive();
};

/** Whether something on screen is an older copy, because the server failed to give a newer one. */
export const useRefreshFailed = () =>
  useSyncExternalStore(subscribe, () => queries.getAll().some(showsOldData));
