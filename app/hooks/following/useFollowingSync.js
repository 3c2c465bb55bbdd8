import { refreshSoon } from '../../services/refreshSoon';
import { useSignedIn } from '../useSession';
import { useFrame, useMissedFrames } from '../useSocket';
import { useMyActivities } from './useMyActivities';

const lookAgain = () => refreshSoon('/me/feed', '/me/groups', '/me/activities');

export function useFollowingSync() {
  // Kept current from the start, so that it is there offline even if its tab was never opened.
  useMyActivities('upcoming', { enabled: useSignedIn() });

  useFrame('following', lookAgain);
  useMissedFrames(lookAgain);
}
