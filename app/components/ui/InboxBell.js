import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { goTo } from '../../services/navigation';
import { useInboxStore } from '../../stores/inbox';
import { IconButton } from './Button';

export function InboxBell() {
  const { t } = useTranslation('notifications');
  const count = useInboxStore((inbox) => inbox.unreadCount);
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('bell', { count }) : t('inbox.title')}
      count={count}
      onPress={() => goTo('/inbox')}
    />
  );
}
