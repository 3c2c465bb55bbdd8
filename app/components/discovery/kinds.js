import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { EventRow } from '../events/EventRow';
import { GroupRow } from '../groups/GroupRow';
import { ExperienceRow } from '../market/ExperienceRow';
import { ListingRow } from '../market/ListingRow';

/** Discover's tabs, named as their API paths are. */
export const KINDS = {
  groups: { icon: Users, row: (item) => <GroupRow group={item} /> },
  events: { icon: CalendarDays, row: (item) => <EventRow event={item} /> },
  listings: { icon: Trophy, row: (item) => <ListingRow listing={item} /> },
  experiences: { icon: GraduationCap, row: (item) => <ExperienceRow experience={item} /> },
};
