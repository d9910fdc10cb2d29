import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AdventureScreen } from '../features/adventure';
import { AreasScreen } from '../features/areas';
import { AreaOutlineScreen } from '../features/outline';
import { useReminderResponses } from '../features/reminders';
import { TodayScreen } from '../features/today';
import type { AreasStackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const AreasStack = createNativeStackNavigator<AreasStackParams>();

export function TabNavigator(): ReactElement {
  useReminderResponses();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="AreasStack" component={AreasNavigator} />
      <Tabs.Screen name="Adventure" component={AdventureScreen} />
    </Tabs.Navigator>
  );
}

function AreasNavigator(): ReactElement {
  return (
    <AreasStack.Navigator screenOptions={{ headerShown: false }}>
      <AreasStack.Screen name="Areas" component={AreasScreen} />
      <AreasStack.Screen name="AreaOutline" component={AreaOutlineScreen} />
    </AreasStack.Navigator>
  );
}
