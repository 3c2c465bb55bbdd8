export const routes = [
  { name: 'Inbox', path: 'inbox', signedIn: true },
  { name: 'NotificationSettings', path: 'settings/notifications', signedIn: true },
];
