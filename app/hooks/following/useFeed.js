import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../services/api';
import { logger } from '../../services/logger';
import { usePaged } from '../useApi';

const FEED = '/me/feed';

/** A full page, since what is new is also counted from it. */
export const ONLY_NEW = { isNew: true, limit: 100 };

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
 * The `feed` for the given filters, and the `news` of all my groups. Looking is reported at once, so
 * that closing the app loses nothing; the marks stay, since the visit keeps asking with its own time.
 */
export function useFeed(params) {
  const visit = useVisit();
  const focused = useIsFocused();
  const feed = useFeedPages(visit, params, focused);
  const news = useFeedPages(visit, ONLY_NEW, focused);

  const showsAllNews = !params.groupId && !params.itemType;
  const settled = feed.fetchStatus === 'idle' && news.fetchStatus === 'idle';
  const seenUntil = showsAllNews && news.items.length > 0 && news.data.pages[0].asOf;
  useEffect(() => {
    const isLooking = focused && focusManager.isFocused() && visit.current.newSince;
    if (!isLooking || !settled || !seenUntil) return;
    api.post(`${FEED}/seen`, { until: seenUntil }).catch(logger.warn);
  }, [focused, settled, seenUntil, visit]);

  return { feed, news };
}
