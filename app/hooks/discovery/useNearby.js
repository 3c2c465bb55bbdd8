import { withinRadius } from '@activity-group-events/core/geo.js';
import { useCallback } from 'react';
import { refresh } from '../../services/cache';
import { useApi, usePaged } from '../useApi';

const CARDS = 10;
const MOST_PINS = 100;

/** Gives a page's items their distance from the centre, and drops those beyond the radius. */
function useMeasure({ lat, lng, radiusKm }) {
  return useCallback(
    (page) => ({ ...page, items: withinRadius(page.items, { lat, lng, radiusKm }) }),
    [lat, lng, radiusKm],
  );
}

function useNearby(path, params, enabled = true) {
  return useApi(path, { params, enabled, select: useMeasure(params) });
}

/** The nearest of a `kind`, such as "events", page by page. `params` are the area and the filters. */
export function useNearbyPages(kind, params) {
  const measure = useMeasure(params);
  const select = useCallback((data) => ({ ...data, pages: data.pages.map(measure) }), [measure]);
  return usePaged(`/${kind}`, { params, select });
}

export const usePinned = (kind, params) => useNearby(`/${kind}`, { ...params, limit: MOST_PINS });

export const useMatchedGroups = (params, enabled) =>
  useNearby('/groups/matched', { ...params, limit: CARDS }, enabled);

export const usePopularEvents = (params, enabled) =>
  useNearby('/events/popular', { ...params, limit: CARDS }, enabled);

export const refreshNearby = (kind) => refresh(`/${kind}`, '/events/popular');
