import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { Empty, Header, IconButton, PagedList, Screen } from '../../components/ui';
import { useInbox } from '../../hooks/notifications/useInbox';
import { useNow } from '../../hooks/useNow';
import { goTo } from '../../services/navigation';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const now = useNow();
  const { query, isUnread } = useInbox();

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
        query={query}
        renderItem={({ item }) => (
          <NotificationCard notification={item} unread={isUnread(item)} now={now} />
        )}
        empty={
          <Empty icon={Bell} title={t('inbox.empty')} body={t('inbox.emptyBody')} action={find} />
        }
      />
    </Screen>
  );
}
