import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { HistoryScreen } from '../screens/History';
import { MarketScreen } from '../screens/Market';
import { MyWheelsScreen } from '../screens/MyWheels';
import { SettingsScreen } from '../screens/Settings';
import { SpinScreen } from '../screens/Spin';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Spin', component: SpinScreen, title: 'Spin', iconName: 'aperture' },
  { name: 'MyWheels', component: MyWheelsScreen, title: 'My Wheels', iconName: 'albums' },
  { name: 'Market', component: MarketScreen, title: 'Market', iconName: 'compass' },
  { name: 'History', component: HistoryScreen, title: 'History', iconName: 'time' },
  { name: 'Settings', component: SettingsScreen, title: 'Settings', iconName: 'settings' },
];

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, ...options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
