import { useEffect } from 'react';
import { changeDiscover, useDiscoverStore } from '../../stores/discover';
import { useMe } from '../useSession';

export const DEFAULT_RADIUS_KM = 25;

/** The profile's radius, until the filters say otherwise. A new one in the profile wins again. */
export function useRadius() {
  const usualKm = useMe()?.radiusKm ?? DEFAULT_RADIUS_KM;
  useEffect(() => changeDiscover({ radiusKm: null }), [usualKm]);
  return useDiscoverStore((state) => state.radiusKm) ?? usualKm;
}
