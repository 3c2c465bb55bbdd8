import { CreateGroupScreen } from '../../screens/groups/CreateGroupScreen';
import { CreateScreen } from '../../screens/groups/CreateScreen';
import { DashboardScreen } from '../../screens/groups/DashboardScreen';
import { EditGroupScreen } from '../../screens/groups/EditGroupScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { InviteScreen } from '../../screens/groups/InviteScreen';
import { MembersScreen } from '../../screens/groups/MembersScreen';

export const routes = [
  { name: 'Create', path: 'create', screen: () => CreateScreen, signedIn: true, sheet: true },
  {
    name: 'CreateGroup',
    path: 'new-group',
    screen: () => CreateGroupScreen,
    signedIn: true,
    sheet: true,
  },
  { name: 'Group', path: 'group/:groupId', screen: () => GroupScreen },
  { name: 'EditGroup', path: 'group/:groupId/edit', screen: () => EditGroupScreen, signedIn: true },
  {
    name: 'Dashboard',
    path: 'group/:groupId/dashboard',
    screen: () => DashboardScreen,
    signedIn: true,
  },
  { name: 'Members', path: 'group/:groupId/members', screen: () => MembersScreen, signedIn: true },
  { name: 'Invite', path: 'invite/:code', screen: () => InviteScreen },
];
