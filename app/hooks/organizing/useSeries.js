import { useEffect } from 'react';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { eventViews } from '../events/useEvent';
import { useAction, useApi, usePaged } from '../useApi';

const pathOf = ({ seriesId }) => `/series/${seriesId}`;

/** How the event's series would go on. */
export const useSeries = (event) => useApi(pathOf(event));

/** Throws its refusal, for a form to show. */
export const addWeeks = (event, body) =>
  api.post(`${pathOf(event)}/dates`, body).finally(() => void refresh(...eventViews(event)));

/** All of the series' regulars. */
export function useRegulars(event) {
  const query = usePaged(`${pathOf(event)}/regulars`, { params: { limit: 100 } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** Takes `[userId, isRegular]` pairs. Only changes are sent, so another organizer's stay. */
export const useSaveRegulars = (event, options) =>
  useAction(
    async (changes) => {
      for (const [userId, isRegular] of changes) {
        await api[isRegular ? 'put' : 'delete'](`${pathOf(event)}/regulars/${userId}`);
      }
    },
    { refreshes: [pathOf(event), ...eventViews(event)], ...options },
  );
