import { BlockedScreen } from '../../screens/community/BlockedScreen';
import { BoardScreen } from '../../screens/community/BoardScreen';
import { ChatScreen } from '../../screens/community/ChatScreen';
import { EmailMembersScreen } from '../../screens/community/EmailMembersScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import { ReportsScreen } from '../../screens/community/ReportsScreen';

export const routes = [
  { name: 'Chat', path: 'group/:groupId/chat', component: ChatScreen },
  { name: 'Board', path: 'group/:groupId/board', component: BoardScreen },
  { name: 'Post', path: 'group/:groupId/board/:postId', component: PostScreen },
  { name: 'EmailMembers', path: 'group/:groupId/email', component: EmailMembersScreen },
  { name: 'Reports', path: 'group/:groupId/reports', component: ReportsScreen },
  { name: 'Blocked', path: 'settings/blocked', component: BlockedScreen },
].map((route) => ({ ...route, signedIn: true }));
