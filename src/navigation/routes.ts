import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallReason = 'quota' | 'history' | 'board' | 'cosmetic' | 'settings';

export type AreasStackParams = {
  Areas: undefined;
  AreaOutline: { areaId: string };
};

export type TabParams = {
  Today: undefined;
  AreasStack: NavigatorScreenParams<AreasStackParams> | undefined;
  Adventure: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TaskDetail: { taskId: string };
  Upcoming: undefined;
  Search: undefined;
  /** Capture, recognition and Review. `areaId` preselects the target area. */
  Scan: { areaId?: string } | undefined;
  Wardrobe: undefined;
  History: undefined;
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type AreasScreenProps<Name extends keyof AreasStackParams> = NativeStackScreenProps<
  AreasStackParams,
  Name
>;

export type RootNavigation = RootScreenProps<keyof RootStackParams>['navigation'];
