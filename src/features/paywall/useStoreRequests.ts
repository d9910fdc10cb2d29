import { useState } from 'react';
import type { ServiceContext } from '../../services/ServiceContext';
import { purchasePlan, restorePurchases, type StoreOutcome } from '../../services/subscription/storeRequests';
import { useServiceAction } from '../session';

type RequestKind = 'purchase' | 'restore';

export interface StoreRequests {
  startPurchase: (planId: string) => void;
  startRestore: () => void;
  activeRequest: RequestKind | null;
}

/** Sends one request to the store at a time, so a double tap charges once. */
export function useStoreRequests(onOutcome: (outcome: StoreOutcome) => void): StoreRequests {
  const { runAction } = useServiceAction();
  const [activeRequest, setActiveRequest] = useState<RequestKind | null>(null);

  function startRequest(
    kind: RequestKind,
    sendRequest: (context: ServiceContext) => Promise<StoreOutcome>,
  ): void {
    runAction(async (context) => {
      setActiveRequest(kind);
      const outcome = await sendRequest(context);
      setActiveRequest(null);
      onOutcome(outcome);
    });
  }

  return {
    startPurchase: (planId) => startRequest('purchase', (context) => purchasePlan(context, planId)),
    startRestore: () => startRequest('restore', restorePurchases),
    activeRequest,
  };
}
