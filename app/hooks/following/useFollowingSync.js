import { useEffect, useRef } from 'react';
import { refresh } from '../../services/cache';
import { useSignedIn } from '../useSession';
import { useFrame } from '../useSocket';
import { useMyActivities } from './useMyActivities';

// A whole group gets the same frame at once, so each app waits a moment of its own choosing.
const SPREAD_MS = 750;

export function useFollowingSync() {
  const timer = useRef(null);
  // Kept current from the start, so that it is there offline even if its tab was never opened.
  useMyActivities('upcoming', { enabled: useSignedIn() });

  function refreshSoon() {
    timer.current ??= setTimeout(() => {
      timer.current = null;
      refresh('/me/feed', '/me/groups', '/me/activities');
    }, Math.random() * SPREAD_MS);
  }

  useFrame('following', refreshSoon);
  // Frames are not kept for a socket that was away.
  useFrame('ready', refreshSoon);
  useEffect(() => () => clearTimeout(timer.current), []);
}
