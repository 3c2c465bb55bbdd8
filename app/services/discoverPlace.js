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

/** Choosing the place where the device is goes back to following it. */
export async function choosePlace({ label, lat, lng }) {
  changeDiscover({ chosenPlace: { label, lat, lng } });
  await followDevice();
  const { chosenPlace, devicePosition } = useDiscoverStore.getState();
  if (isSameSpot(chosenPlace, devicePosition)) changeDiscover({ chosenPlace: null });
}
