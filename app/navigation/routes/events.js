const form = { signedIn: true, sheet: true };

export const routes = [
  { name: 'Event', path: 'event/:eventId' },
  { name: 'EventDates', path: 'group/:groupId/dates' },
  { name: 'CreateEvent', path: 'group/:groupId/new-event', ...form },
  { name: 'EditEvent', path: 'event/:eventId/edit', ...form },
  { name: 'MessagePlayers', path: 'event/:eventId/message', ...form },
  { name: 'CallOff', path: 'event/:eventId/call-off', ...form },
  { name: 'Regulars', path: 'event/:eventId/regulars', ...form },
  { name: 'AddWeeks', path: 'event/:eventId/add-weeks', ...form },
  { name: 'Roster', path: 'event/:eventId/roster', signedIn: true },
  { name: 'EventHistory', path: 'event/:eventId/history', signedIn: true },
];
