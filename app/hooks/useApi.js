import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';
import { refresh } from '../services/cache';
import { clearingError, toastError } from '../stores/overlays';

export const useApi = (path, { params = {}, ...options } = {}) =>
  useQuery({ queryKey: [path, params], queryFn: () => api.get(path, params), ...options });

/** A list of `{items, next}` pages, with everything loaded so far in `items`. */
export function usePaged(path, { params = {}, ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey: [path, params, 'paged'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/**
 * A write. The paths in `refreshes` are refetched even when it fails, since a refusal often means
 * that the screen was out of date.
 */
export const useAction = (mutationFn, { refreshes = [], onSettled, ...options } = {}) =>
  useMutation({
    mutationFn: (input) => clearingError(() => mutationFn(input)),
    onError: toastError,
    onSettled: (...outcome) => {
      refresh(...refreshes);
      return onSettled?.(...outcome);
    },
    ...options,
  });
