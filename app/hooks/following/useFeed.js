import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { logger } from '../../services/logger';
import { usePaged } from '../useApi';

const FEED = '/me/feed';

// The screen counts the news and the listings, so those two ask for the largest page.
export const FILTERS = {
  all: {},
  new: { isNew: true, limit: 100 },
  event: { itemType: 'event' },
  listing: { itemType: 'listing', limit: 100 },
};

export const refreshFeed = () => refresh(FEED, '/me/groups', '/me/activities');

/**
 * A visit lasts while the app is in front and Following is the chosen tab, also beneath an item's
 * screen. Its `newSince` is when the visit before it ended, once the server has said.
 */
function useVisit() {
  const visit = useRef({});
  const isChosen = useNavigationState(({ routes, index }) => routes[index].name === 'Following');
  useEffect(() => {
    const end = () => (visit.current = {});
    if (!isChosen) end();
    return focusManager.subscribe((inFront) => inFront || end());
  }, [isChosen]);
  return visit;
}

function useFeedPages(visit, params, subscribed) {
  return usePaged(FEED, {
    params,
    // Fetches whenever the screen comes into view, and not while it is out of it.
    subscribed,
    async queryFn({ pageParam: cursor }) {
      const { current } = visit;
      const page = await api.get(FEED, { ...params, cursor, newSince: current.newSince });
      current.newSince ??= page.newSince ?? undefined;
      return page;
    },
  });
}

/**
 * The `feed` for one of the FILTERS and perhaps one group, and the `news` and `listings` of all my
 * groups. Looking is reported at once, so that closing the app loses nothing; the marks stay, since
 * the visit keeps asking with its own time.
 */
export function useFeed(filter, groupId) {
  const visit = useVisit();
  const focused = useIsFocused();
  const params = { ...FILTERS[filter], groupId };
  const feed = useFeedPages(visit, params, focused);
  const news = useFeedPages(visit, FILTERS.new, focused);
  const listings = useFeedPages(visit, FILTERS.listing, focused);

  const showsAllNews = !groupId && !params.itemType;
  const settled = feed.fetchStatus === 'idle' && news.fetchStatus === 'idle';
  const seenUntil = showsAllNews && news.items.length > 0 && news.data.pages[0].asOf;
  useEffect(() => {
    const isLooking = focused && focusManager.isFocused() && visit.current.newSince;
    if (!isLooking || !settled || !seenUntil) return;
    api.post(`${FEED}/seen`, { until: seenUntil }).catch(logger.warn);
  }, [focused, settled, seenUntil, visit]);

  return { feed, news: news.items, listings: listings.items };
}
