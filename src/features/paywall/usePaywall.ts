import { useState } from 'react';
import type { Plan } from '../../domain/subscription/Plan';
import { listPlans } from '../../services/subscription/listPlans';
import type { StoreOutcome } from '../../services/subscription/storeRequests';
import { useServiceQuery } from '../session';
import { useCloseOnUnlock } from './useCloseOnUnlock';
import { type StoreRequests, useStoreRequests } from './useStoreRequests';

export interface PaywallState extends StoreRequests {
  /** Undefined while loading, and empty when the store did not answer. */
  plans: Plan[] | undefined;
  selectedPlan: Plan | undefined;
  /** Does nothing during a purchase, so the terms shown are those of the plan being bought. */
  selectPlan: (planId: string) => void;
  /** The result of the latest request. Null before the first, and while one is active. */
  outcome: StoreOutcome | null;
}

export function usePaywall(): PaywallState {
  const plansQuery = useServiceQuery(['plans'], listPlans);
  const plans = plansQuery.isLoadingError ? [] : plansQuery.data;
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const requests = useStoreRequests(setOutcome);
  useCloseOnUnlock();

  function selectPlan(planId: string): void {
    if (requests.activeRequest !== 'purchase') setSelectedPlanId(planId);
  }

  return {
    ...requests,
    plans,
    selectedPlan: plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.[0],
    selectPlan,
    outcome: requests.activeRequest ? null : outcome,
  };
}
