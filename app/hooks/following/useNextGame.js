import { useIsFocused } from '@react-navigation/native';
import { useNow } from '../useNow';
import { useWatch } from '../useSocket';
import { useMyActivities } from './useMyActivities';

/** The soonest event that I am on. One that I am going to counts until it ends. */
export function useNextGame() {
  const now = useNow();
  const isAhead = ({ myRsvp, startsAt, endsAt }) =>
    myRsvp && now < Date.parse(myRsvp.status === 'going' ? endsAt : startsAt);
  const focused = useIsFocused();
  const { items } = useMyActivities('upcoming', { subscribed: focused });
  const game = items.find(({ event }) => event && isAhead(event))?.event;
  useWatch(focused && game ? `event:${game.id}` : null);
  return game;
}
