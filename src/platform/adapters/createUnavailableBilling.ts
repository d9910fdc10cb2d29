import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Billing } from '../Billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Reports the store as unreachable and never grants Pro. docs/release.md specifies its replacement. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: rejectAsUnavailable,
    purchase: () => Promise.resolve({ status: 'failed' }),
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    async openManagement() {
      await openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL);
    },
  };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Store unavailable: this build has no store-backed Billing'));
}
