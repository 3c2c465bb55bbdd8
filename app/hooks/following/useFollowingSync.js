import { refreshSoon } from '../../services/refreshSoon';
import { useSignedIn } from '../useSession';
import { useFrame, useMissedFrames } from '../useSocket';
import { useMyActivities } from './useMyActivities';
import { useStoredStates } from './useStoredStates';

const lookAgain = () => refreshSoon('/me/feed', '/me/groups', '/me/activities');

export function useFollowingSync() {
  // Kept current from the start, so that it is there offline even if its tab was never opened.
  useStoredStates(useMyActivities('upcoming', { enabled: useSignedIn() }));

  useFrame('following', lookAgain);
  useMissedFrames(lookAgain);
}
