import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DevicesScreen } from '../features/devices/DevicesScreen';
import { HabitsScreen } from '../features/habits/HabitsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenLayout,
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Today: TodayScreen,
    Habits: HabitsScreen,
    Devices: DevicesScreen,
    Settings: SettingsScreen,
  },
});
