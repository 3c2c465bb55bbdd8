import { useDiscoverStore } from '../../stores/discover';
import { useMe } from '../useSession';

export const DEFAULT_RADIUS_KM = 25;

/** The profile's radius, until the filters say otherwise. */
export function useRadius() {
  const usualKm = useMe()?.radiusKm ?? DEFAULT_RADIUS_KM;
  return useDiscoverStore((state) => state.radiusKm) ?? usualKm;
}
