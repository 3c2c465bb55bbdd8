import { api } from '../../services/api';
import { changeDiscover } from '../../stores/discover';
import { useAction, useApi } from '../useApi';
import { DEFAULT_RADIUS_KM } from './useRadius';

/** The demo's cities that have sample groups. */
export const useSampleCities = () => useApi('/demo/samples').data?.items ?? [];

export const usePlantSamples = ({ lat, lng, radiusKm }) =>
  useAction(() => api.post('/demo/samples', { lat, lng }), {
    refreshes: ['/groups', '/events', '/listings', '/experiences'],
    // The samples are spread over the town, and a narrow search could miss them.
    onSuccess: () =>
      radiusKm < DEFAULT_RADIUS_KM && changeDiscover({ radiusKm: DEFAULT_RADIUS_KM }),
  });
