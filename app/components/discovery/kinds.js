import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { EventRow } from '../events/EventRow';
import { GroupRow } from '../groups/GroupRow';

/** Discover's tabs, named as their API paths are. */
export const KINDS = {
  groups: { icon: Users, row: (item) => <GroupRow group={item} /> },
  events: { icon: CalendarDays, row: (item) => <EventRow event={item} /> },
};
