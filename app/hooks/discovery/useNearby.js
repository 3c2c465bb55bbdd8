import { withinRadius } from '@activity-group-events/core/geo.js';
import { useCallback } from 'react';
import { useApi, usePaged } from '../useApi';

/** Gives a page's items their distance from the centre, and drops those beyond the radius. */
function useMeasure({ lat, lng, radiusKm }) {
  return useCallback(
    (page) => ({ ...page, items: withinRadius(page.items, { lat, lng, radiusKm }) }),
    [lat, lng, radiusKm],
  );
}

/** One page of what is within the area of `params`. */
export const useNearby = (path, options) =>
  useApi(path, { ...options, select: useMeasure(options.params) });

export function useNearbyPages(path, params) {
  const measure = useMeasure(params);
  const select = useCallback((data) => ({ ...data, pages: data.pages.map(measure) }), [measure]);
  return usePaged(path, { params, select });
}
