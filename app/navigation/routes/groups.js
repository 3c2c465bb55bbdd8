export const routes = [
  { name: 'Create', path: 'create', signedIn: true, sheet: true },
  { name: 'CreateGroup', path: 'new-group', signedIn: true, sheet: true },
  { name: 'Group', path: 'group/:groupId' },
  { name: 'EditGroup', path: 'group/:groupId/edit', signedIn: true },
  { name: 'Dashboard', path: 'group/:groupId/dashboard', signedIn: true },
  { name: 'Members', path: 'group/:groupId/members', signedIn: true },
  { name: 'Invite', path: 'invite/:code' },
];
