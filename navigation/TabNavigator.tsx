import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/Calendar';
import { CareScreen } from '../screens/Care';
import { JournalScreen } from '../screens/Journal';
import { RoutineScreen } from '../screens/Routine';
import { TodayScreen } from '../screens/Today';
import type { TabRoutes } from './routes/tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Routine" component={RoutineScreen} />
    <Tab.Screen name="Calendar" component={CalendarScreen} />
    <Tab.Screen name="Journal" component={JournalScreen} />
    <Tab.Screen name="Care" component={CareScreen} />
  </Tab.Navigator>
);
