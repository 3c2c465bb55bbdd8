import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';

export const routes = [
  { name: 'Inbox', path: 'inbox', screen: () => InboxScreen, signedIn: true },
  {
    name: 'NotificationSettings',
    path: 'settings/notifications',
    screen: () => NotificationSettingsScreen,
    signedIn: true,
  },
];
