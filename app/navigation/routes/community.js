export const routes = [
  { name: 'Chat', path: 'group/:groupId/chat' },
  { name: 'Board', path: 'group/:groupId/board' },
  { name: 'Post', path: 'group/:groupId/board/:postId' },
  { name: 'EmailMembers', path: 'group/:groupId/email' },
  { name: 'Reports', path: 'group/:groupId/reports' },
  { name: 'Blocked', path: 'settings/blocked' },
].map((route) => ({ ...route, signedIn: true }));
