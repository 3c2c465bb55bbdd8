import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { Empty, Header, IconButton, PagedList, Screen } from '../../components/ui';
import { usePaged } from '../../hooks/useApi';
import { useNow } from '../../hooks/useNow';
import { goTo } from '../../services/navigation';
import { markRead } from '../../services/notifications/reading';
import { hideBanner } from '../../stores/inbox';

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

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const now = useNow();
  const inbox = usePaged('/me/notifications');
  const unreadOnOpening = useReadOnFocus(inbox.refetch);

  const find = { label: t('following:feed.findGroups'), onPress: () => goTo('/discover') };

  const header = (
    <Header title={t('inbox.title')}>
      <IconButton
        icon={Settings}
        label={t('settings.open')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </Header>
  );

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={inbox}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            unread={!item.readAt || unreadOnOpening.has(item.id)}
            now={now}
          />
        )}
        empty={
          <Empty icon={Bell} title={t('inbox.empty')} body={t('inbox.emptyBody')} action={find} />
        }
      />
    </Screen>
  );
}
