import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { markRead } from '../../services/notifications/reading';
import { hideBanner } from '../../stores/inbox';
import { usePaged } from '../useApi';

export const INBOX = '/me/notifications';

/**
 * Opening the inbox reads what is in it. Returns the ids that were unread, so that those keep
 * their dots for this visit. What arrives later stays unread, since nobody may be looking.
 */
function useReadOnFocus(refetch) {
  const [unreadIds, setUnreadIds] = useState(new Set());
  useFocusEffect(
    useCallback(() => {
      let focused = true;
      hideBanner();
      refetch({ cancelRefetch: false }).then(({ data, isError }) => {
        const items = data?.pages.flatMap((page) => page.items) ?? [];
        if (!focused || isError || items.length === 0) return;
        setUnreadIds(new Set(items.filter(({ readAt }) => !readAt).map(({ id }) => id)));
        markRead({ until: items[0].createdAt });
      });
      return () => {
        focused = false;
      };
    }, [refetch]),
  );
  return unreadIds;
}

/** The inbox, for the screen that shows it, and `isUnread(notification)` for its dots. */
export function useInbox() {
  const query = usePaged(INBOX);
  const unreadOnOpening = useReadOnFocus(query.refetch);
  return { query, isUnread: ({ id, readAt }) => !readAt || unreadOnOpening.has(id) };
}
