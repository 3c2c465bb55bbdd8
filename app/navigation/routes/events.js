import { CreateEventScreen } from '../../screens/events/CreateEventScreen';
import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventDatesScreen } from '../../screens/events/EventDatesScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { HistoryScreen } from '../../screens/events/HistoryScreen';
import { RosterScreen } from '../../screens/events/RosterScreen';

const form = { signedIn: true, sheet: true };

export const routes = [
  { name: 'Event', path: 'event/:eventId', screen: () => EventScreen },
  { name: 'EventDates', path: 'group/:groupId/dates', screen: () => EventDatesScreen },
  {
    name: 'CreateEvent',
    path: 'group/:groupId/new-event',
    screen: () => CreateEventScreen,
    ...form,
  },
  { name: 'EditEvent', path: 'event/:eventId/edit', screen: () => EditEventScreen, ...form },
  { name: 'Roster', path: 'event/:eventId/roster', screen: () => RosterScreen, signedIn: true },
  {
    name: 'EventHistory',
    path: 'event/:eventId/history',
    screen: () => HistoryScreen,
    signedIn: true,
  },
];
