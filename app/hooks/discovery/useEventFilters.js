import { useDiscoverStore } from '../../stores/discover';
import { spanOfDay } from '../../utils/days';
import { useNow } from '../useNow';

/** The chosen day and Has spots, as the API takes them. They move on at midnight. */
export function useEventFilters() {
  const { day, hasSpots } = useDiscoverStore();
  const now = useNow();
  return { ...(day && spanOfDay(day, now)), ...(hasSpots && { hasSpots }) };
}
