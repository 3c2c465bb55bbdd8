export const routes = [
  { name: 'Attendance', path: 'group/:groupId/attendance', signedIn: true },
  { name: 'Dues', path: 'group/:groupId/dues', signedIn: true },
  { name: 'Owed', path: 'owed/:groupId', signedIn: true },
];
