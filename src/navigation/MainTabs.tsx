import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BadgesScreen } from '../screens/badges/BadgesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Badges: BadgesScreen,
    Settings: SettingsScreen,
  },
});
