import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { DiscoverScreen } from '../screens/discovery/DiscoverScreen';
import { ActivitiesScreen } from '../screens/following/ActivitiesScreen';
import { FollowingScreen } from '../screens/following/FollowingScreen';
import { Footer } from './Footer';
import { TabGate } from './gates';
import { tabs } from './tabs';

const Tab = createBottomTabNavigator();
// Functions, so that a tab's code runs only when it is opened.
const SCREENS = {
  Discover: () => DiscoverScreen,
  Following: () => FollowingScreen,
  Activities: () => ActivitiesScreen,
  Profile: () => ProfileScreen,
};
const FADE = {
  animation: 'fade',
  transitionSpec: { animation: 'timing', config: { duration: 150 } },
};

export function TabNavigator() {
  const still = useReducedMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <Footer {...props} />}
      screenOptions={{ headerShown: false, ...(!still && FADE) }}
    >
      {tabs.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={SCREENS[tab.name]}
          layout={({ children }) => <TabGate tab={tab}>{children}</TabGate>}
        />
      ))}
    </Tab.Navigator>
  );
}
