import * as Location from 'expo-location';
import { logger } from './logger';

const RECENT_MS = 10 * 60 * 1000;
const FIX_TIMEOUT_MS = 10_000;

/** The system's own request has no time limit, and can hang indoors. */
function freshPosition(ask) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's dialog brings the app to the front, which starts another silent read.
      mayShowUserSettingsDialog: ask,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * The device's `{lat, lng}`, or a `{problem}`: denied, blocked (only Settings can allow it), off or
 * unavailable. With `ask: false` the person is never prompted.
 */
export async function locate({ ask = true } = {}) {
  try {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };

    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await freshPosition(ask));
    if (position) return { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch (error) {
    logger.warn(error);
  }
  return { problem: 'unavailable' };
}
