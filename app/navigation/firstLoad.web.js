import { fetchGestures } from '../components/gestures';
import { logger } from '../services/logger';
import { untilNavigable } from '../services/navigation';
import { takeOverLinkPage } from '../services/linkPage';
import { fetchScreens } from './screenOf';

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Nothing competes with the first screen: the other files follow it, and the service worker them. */
export async function beginFirstLoad() {
  await takeOverLinkPage();
  await untilNavigable();
  await afterPaint();
  await Promise.all([fetchScreens(), fetchGestures()]);
  // Browsers offer service workers only over HTTPS and on loopback.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(logger.warn);
}
