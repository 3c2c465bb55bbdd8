import { refreshSoon } from '../../services/refreshSoon';
import { useSignedIn } from '../useSession';
import { useFrame, useMissedFrames } from '../useSocket';
import { useMyActivities } from './useMyActivities';
import { useStoredStates } from './useStoredStates';

const lookAgain = () => refreshSoon('/me/feed', '/me/groups', '/me/activities');

const stateOf = (rsvp) => (rsvp ? `${rsvp.updatedAt} ${rsvp.position}` : null);

export function useFollowingSync() {
  // Kept current from the start, so that it is there offline even if its tab was never opened.
  const upcoming = useMyActivities('upcoming', { enabled: useSignedIn() });
  useStoredStates(upcoming);

  // Moving up a waitlist, or answering on another device, brings no notification.
  useFrame('event', ({ id, myRsvp }) => {
    const listed = upcoming.items.find(({ itemId }) => itemId === id)?.event;
    if (stateOf(myRsvp) !== stateOf(listed?.myRsvp)) refreshSoon('/me/activities');
  });

  useFrame('following', lookAgain);
  useMissedFrames(lookAgain);
}
