import { useRef, useState } from 'react';
import { ValidationError } from '../../domain/ValidationError';
import type { ServiceContext } from '../../services/ServiceContext';
import { useToast } from '../../ui/overlays/useToast';
import { getErrorMessage } from './getErrorMessage';
import { useServiceContext } from './useSession';

interface ActionOptions {
  /** Replaces the default message for a failure that is not a `ValidationError`. */
  failureMessage?: string;
  /** Runs after a failure, for example to revert optimistic state. */
  onFailure?: () => void;
  /** Runs the action even while an earlier one is pending, for calls that each carry new input. */
  allowsOverlap?: boolean;
}

interface ServiceAction {
  /** Runs `action` and shows its failure in a toast. Ignores a call while an earlier one is pending. */
  runAction: (action: (context: ServiceContext) => Promise<unknown>, options?: ActionOptions) => void;
  isPending: boolean;
}

export function useServiceAction(): ServiceAction {
  const context = useServiceContext();
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  function updateIsPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  const runAction: ServiceAction['runAction'] = (action, options) => {
    if (isPendingRef.current && !options?.allowsOverlap) return;
    updateIsPending(true);
    void action(context)
      .catch((error: unknown) => {
        if (!(error instanceof ValidationError)) context.logError(error);
        showToast({ message: getErrorMessage(error, options?.failureMessage), tone: 'danger' });
        options?.onFailure?.();
      })
      .finally(() => updateIsPending(false));
  };

  return { runAction, isPending };
}
