import { distanceKm } from '@activity-group-events/core/geo.js';
import { onlineManager } from '@tanstack/react-query';
import { changeDiscover, useDiscoverStore } from '../stores/discover';
import { locate } from './location';

// A position wanders a little, and each new one would start every list again.
const SAME_SPOT_KM = 0.1;

const isSameSpot = (a, b) => Boolean(a && b) && distanceKm(a, b) < SAME_SPOT_KM;

/** Takes the device's position, where the person has already allowed that. */
export async function followDevice() {
  const { problem, ...position } = await locate({ ask: false });
  const { devicePosition } = useDiscoverStore.getState();
  if (problem) {
    if (problem !== 'unavailable') changeDiscover({ devicePosition: null });
  } else if (
    !devicePosition ||
    (onlineManager.isOnline() && !isSameSpot(position, devicePosition))
  ) {
    changeDiscover({ devicePosition: position });
  }
}

export const choosePlace = ({ label, lat, lng }) =>
  changeDiscover({ chosenPlace: { label, lat, lng } });

/** Goes back to following the device, which is at this position. */
export const chooseDevice = (devicePosition) =>
  changeDiscover({ chosenPlace: null, devicePosition });

/** A new home or radius in the profile takes the place of what was chosen on Discover before. */
export function followProfile(before, after) {
  const { chosenPlace } = useDiscoverStore.getState();
  const hasMoved = before?.homeLat !== after.homeLat || before?.homeLng !== after.homeLng;
  const home = after.homeLat === null ? null : { lat: after.homeLat, lng: after.homeLng };
  if (hasMoved && home && !isSameSpot(home, chosenPlace)) changeDiscover({ chosenPlace: null });
  if (before?.radiusKm !== after.radiusKm) changeDiscover({ radiusKm: null });
}
