import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReducedMotion } from 'react-native-reanimated';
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
          component={tab.component}
          layout={({ children }) => <TabGate tab={tab}>{children}</TabGate>}
        />
      ))}
    </Tab.Navigator>
  );
}
