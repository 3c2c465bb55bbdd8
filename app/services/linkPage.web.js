import { noteServerTime } from '../stores/clock';
import { keepTap } from '../stores/keptTap';
import { queryClient, setCached } from './cache';
import { untilNavigable } from './navigation';

// The page of a share link shows a summary, and fetches data while the app's script comes. What it
// leaves in `window.linkPage` is described in server/features/sharing/pageScript.js.

const LOOK_AGAIN_MS = 16;

async function until(isTrue) {
  while (!isTrue()) await new Promise((resolve) => setTimeout(resolve, LOOK_AGAIN_MS));
}

function hasOutcome(path) {
  const { status, fetchStatus } = queryClient.getQueryState([path, {}]) ?? {};
  return status !== 'pending' || fetchStatus !== 'fetching';
}

export const removeSummary = () => document.getElementById('summary')?.remove();

/** Starts from the page's data, and replaces its summary once the app has drawn the same thing. */
export async function takeOverLinkPage() {
  const page = window.linkPage;
  if (!page) return;
  for (const { path, data, clockAheadMs } of page.replies) {
    noteServerTime(Date.now() + clockAheadMs, Date.now());
    setCached(path, data);
  }
  await untilNavigable();
  // Taken away from under a finger, its button would never get the tap.
  await until(() => hasOutcome(page.path) && Date.now() > page.pressedUntil);
  removeSummary();
  if (page.tapped) keepTap(page.tapped);
}
