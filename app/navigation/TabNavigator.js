import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Footer } from './Footer';
import { TabGate } from './gates';
import { tabs } from './tabs';

const Tab = createBottomTabNavigator();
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
          getComponent={tab.screen}
          layout={({ children }) => <TabGate tab={tab}>{children}</TabGate>}
        />
      ))}
    </Tab.Navigator>
  );
}
