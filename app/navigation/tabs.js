import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

export const tabs = [
  { name: 'Discover', path: 'discover', icon: Compass },
  { name: 'Following', path: 'following', icon: Users, signedIn: true },
  { name: 'Activities', path: 'activities', icon: CalendarCheck, signedIn: true },
  { name: 'Profile', path: 'profile', icon: User, signedIn: true },
];
