import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { AdventureScreen } from '../features/adventure';
import { AreasScreen } from '../features/areas';
import { AreaOutlineScreen } from '../features/outline';
import { useReminderResponses } from '../features/reminders';
import { useQueryIdleCallback } from '../features/session';
import { TodayScreen } from '../features/today';
import type { AreasStackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const AreasStack = createNativeStackNavigator<AreasStackParams>();

const AREAS_PRELOAD_DELAY_MS = 300;
const ADVENTURE_PRELOAD_DELAY_MS = 500;

export function TabNavigator(): ReactElement {
  const areasOptions = usePreloadOptions(AREAS_PRELOAD_DELAY_MS);
  const adventureOptions = usePreloadOptions(ADVENTURE_PRELOAD_DELAY_MS);
  useReminderResponses();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="AreasStack" component={AreasNavigator} options={areasOptions} />
      <Tabs.Screen name="Adventure" component={AdventureScreen} options={adventureOptions} />
    </Tabs.Navigator>
  );
}

/** Returns the options of a tab that mounts once the app is idle, instead of on its first press. */
function usePreloadOptions(idleDurationMs: number): { lazy: boolean } {
  const [isLazy, setIsLazy] = useState(true);
  useQueryIdleCallback(() => setIsLazy(false), idleDurationMs);
  return { lazy: isLazy };
}

function AreasNavigator(): ReactElement {
  return (
    <AreasStack.Navigator screenOptions={{ headerShown: false }}>
      <AreasStack.Screen name="Areas" component={AreasScreen} />
      <AreasStack.Screen name="AreaOutline" component={AreaOutlineScreen} />
    </AreasStack.Navigator>
  );
}
