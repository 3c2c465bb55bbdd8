import { useNow } from '../useNow';
import { useMyActivities } from './useMyActivities';

/** The soonest event that I am on. One that I am going to counts until it ends. */
export function useNextGame() {
  const now = useNow();
  const isAhead = ({ myRsvp, startsAt, endsAt }) =>
    myRsvp && now < Date.parse(myRsvp.status === 'going' ? endsAt : startsAt);
  return useMyActivities('upcoming').items.find(({ event }) => event && isAhead(event))?.event;
}
