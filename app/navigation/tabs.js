import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { DiscoverScreen } from '../screens/discovery/DiscoverScreen';
import { ActivitiesScreen } from '../screens/following/ActivitiesScreen';
import { FollowingScreen } from '../screens/following/FollowingScreen';

export const tabs = [
  { name: 'Discover', path: 'discover', icon: Compass, screen: () => DiscoverScreen },
  {
    name: 'Following',
    path: 'following',
    icon: Users,
    screen: () => FollowingScreen,
    signedIn: true,
  },
  {
    name: 'Activities',
    path: 'activities',
    icon: CalendarCheck,
    screen: () => ActivitiesScreen,
    signedIn: true,
  },
  { name: 'Profile', path: 'profile', icon: User, screen: () => ProfileScreen, signedIn: true },
];
