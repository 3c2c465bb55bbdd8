import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { isUncertain } from './api';
import { serializeWithinBudget } from './cacheBudget';

// Timers overflow beyond 24 days.
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_MS,
      // A timeout has kept the person waiting long enough.
      retry: (failures, error) => failures < 1 && isUncertain(error) && error.code !== 'timeout',
    },
    // Fail at once when offline, rather than act at some surprising later time.
    mutations: { networkMode: 'always' },
  },
});

/** Whether the server has said that this is gone, or no longer mine to see. */
export const isWithdrawn = (error) => error?.status === 403 || error?.status === 404;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'server-data',
  serialize: serializeWithinBudget,
  throttleTime: 250,
});

export const persistOptions = {
  persister,
  maxAge: KEEP_MS,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isWithdrawn(state.error) && meta?.persist !== false,
  },
};

/** Refetches every query at or under the given API paths. */
export const refresh = (...paths) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [key] }) => paths.some((path) => `${key}/`.startsWith(`${path}/`)),
  });

// What else the screen asked for has most likely failed too, and may have no Retry of its own.
export const retryAll = () =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });

export const getCached = (path) => queryClient.getQueryData([path, {}]);

export const setCached = (path, dataOrUpdater) =>
  queryClient.setQueryData([path, {}], dataOrUpdater);

function mapRecords(data, change) {
  if (data?.pages) return { ...data, pages: data.pages.map((page) => mapRecords(page, change)) };
  if (data?.items) return { ...data, items: data.items.map(change) };
  return change(data);
}

/** Changes the record with this id in every cached detail and list. Returns an undo. */
export function patchCached(id, changes) {
  const undos = [];
  for (const [key, data] of queryClient.getQueriesData({})) {
    let before;
    const patched = mapRecords(data, (record) => {
      if (record?.id !== id) return record;
      before = record;
      return { ...record, ...(typeof changes === 'function' ? changes(record) : changes) };
    });
    if (!before) continue;
    queryClient.setQueryData(key, patched);
    const restore = (record) => (record?.id === id ? before : record);
    undos.push(() => queryClient.setQueryData(key, (latest) => mapRecords(latest, restore)));
  }
  return () => undos.forEach((undo) => undo());
}

/** Passes every record that is cached, but not on screen, through `change`. */
export function patchUnseen(change) {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ type: 'inactive' })) {
    // Writing data clears a query's error, which would show a record again that the server withdrew.
    if (isWithdrawn(state.error)) continue;
    const data = replaceEqualDeep(state.data, mapRecords(state.data, change));
    if (data === state.data) continue;
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

export async function clearCache() {
  queryClient.removeQueries({ type: 'inactive' });
  // Queries that are on screen can only be emptied, and fetch again by themselves.
  queryClient.resetQueries();
  await persister.removeClient();
}
