import { api } from '../services/api';
import { useApi } from './useApi';

/** The towns that match a search. The last ones stay while the next are fetched. */
export const usePlaces = (search) =>
  useApi('/places', {
    params: { q: search, limit: 6 },
    placeholderData: (previous) => previous,
    meta: { persist: false },
  });

/** The town nearest to a position, or null if the server cannot say. */
export const findNearestTown = (position) => api.get('/places/nearest', position).catch(() => null);

/** The biggest towns within an area. The last ones stay while the next are fetched. */
export const useTownsNear = (area) =>
  useApi('/places/near', {
    params: { ...area, limit: 60 },
    staleTime: Infinity,
    placeholderData: (previous) => previous,
    meta: { persist: false },
  }).data?.items ?? [];
