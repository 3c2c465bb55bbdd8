import { BlockedScreen } from '../../screens/community/BlockedScreen';
import { BoardScreen } from '../../screens/community/BoardScreen';
import { ChatScreen } from '../../screens/community/ChatScreen';
import { EmailMembersScreen } from '../../screens/community/EmailMembersScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import { ReportsScreen } from '../../screens/community/ReportsScreen';

export const routes = [
  { name: 'Chat', path: 'group/:groupId/chat', screen: () => ChatScreen },
  { name: 'Board', path: 'group/:groupId/board', screen: () => BoardScreen },
  { name: 'Post', path: 'group/:groupId/board/:postId', screen: () => PostScreen },
  { name: 'EmailMembers', path: 'group/:groupId/email', screen: () => EmailMembersScreen },
  { name: 'Reports', path: 'group/:groupId/reports', screen: () => ReportsScreen },
  { name: 'Blocked', path: 'settings/blocked', screen: () => BlockedScreen },
].map((route) => ({ ...route, signedIn: true }));
