import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppsScreen } from '../screens/apps/AppsScreen';
import { CustomizeScreen } from '../screens/customize/CustomizeScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Apps" component={AppsScreen} />
      <Tabs.Screen name="Customize" component={CustomizeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
