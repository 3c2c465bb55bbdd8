import { useIsFocused } from '@react-navigation/native';
import { useNow } from '../useNow';
import { useRowsMoving } from '../useRowsMoving';
import { useWatch } from '../useSocket';
import { useMyActivities } from './useMyActivities';

/**
 * The soonest `event` that I am on; one that I am going to counts until it ends. `isMoving` while
 * it has only just taken another's place.
 */
export function useNextGame() {
  const now = useNow();
  const isAhead = ({ myRsvp, startsAt, endsAt }) =>
    myRsvp && now < Date.parse(myRsvp.status === 'going' ? endsAt : startsAt);
  const focused = useIsFocused();
  const { items } = useMyActivities('upcoming', { subscribed: focused });
  const games = items.map(({ event }) => event).filter((event) => event && isAhead(event));
  const [game] = games;
  const isMoving = useRowsMoving(games.map(({ id }) => id));
  useWatch(focused && game ? `event:${game.id}` : null);
  return game && { event: game, isMoving };
}
