import { logger } from './logger';

/** Browsers offer service workers only over HTTPS and on loopback. */
export function prepareOfflineStart() {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(logger.warn);
}
