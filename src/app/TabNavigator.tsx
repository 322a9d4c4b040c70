import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EmergencyNumbersScreen } from '../screens/emergency/EmergencyNumbersScreen';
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
      <Tab.Screen name="Emergency" component={EmergencyNumbersScreen} />
    </Tab.Navigator>
  );
}
