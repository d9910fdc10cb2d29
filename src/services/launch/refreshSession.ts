import { isEntitlementActive } from '../../domain/subscription/Entitlement';
import { getPlannerTime } from '../getPlannerTime';
import type { ServiceContext } from '../ServiceContext';
import { refreshEntitlement } from '../subscription/entitlement';
import { refreshPlannerDate } from './refreshPlannerDate';

/** Reads again what can change while the app is in the background. Never rejects. */
export async function refreshSession(context: ServiceContext): Promise<void> {
  context.session.setState({ calendarPreferences: context.device.getCalendarPreferences() });
  await Promise.all([refreshPlannerDate(context), refreshEntitlement(context)]);
}

/** Returns true once the clock has passed the day start or the end of the entitlement's grace. */
export function isSessionOutdated(context: ServiceContext): boolean {
  const { now, today } = getPlannerTime(context);
  const state = context.session.getState();
  return today !== state.today || isEntitlementActive(state.entitlement, now) !== state.isPro;
}
