import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '@/app/screens/HomeScreen';
import { ReadingScreen } from '@/app/screens/ReadingScreen';
import { useNotificationTaps } from '@/hooks/notifications/use-notification-taps';
import type { TabParams } from './routes';
import { renderStagedRoute } from './StagedRoute';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useNotificationTaps();
  return (
    <Tabs.Navigator
      screenLayout={renderStagedRoute}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Ministry" component={HomeScreen} />
      <Tabs.Screen name="Bible" component={ReadingScreen} />
    </Tabs.Navigator>
  );
}
