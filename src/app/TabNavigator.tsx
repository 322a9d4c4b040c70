import { CardsScreen } from '../screens/cards/CardsScreen';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { TabParamList } from '../screens/routes';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RenderErrorBoundary>{children}</RenderErrorBoundary>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
    </Tab.Navigator>
  );
}
