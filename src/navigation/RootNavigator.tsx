import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../features/history';
import { PrivacyScreen, TermsScreen } from '../features/legal';
import { OnboardingScreen } from '../features/onboarding';
import { PaywallScreen } from '../features/paywall';
import { ScanScreen } from '../features/scan';
import { SearchScreen } from '../features/search';
import { useSession } from '../features/session';
import { SettingsScreen } from '../features/settings';
import { TaskDetailScreen } from '../features/task-detail';
import { UpcomingScreen } from '../features/upcoming';
import { WardrobeScreen } from '../features/wardrobe';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Looks like a modal. A real modal presentation would cover the sheets and dialogs. */
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactElement {
  const isOnboarded = useSession((state) => state.isOnboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Wardrobe" component={WardrobeScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
