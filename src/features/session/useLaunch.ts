import { useEffect, useState } from 'react';
import type { Dependencies } from '../../platform/Dependencies';
import { closeApp, launchApp, type LaunchResult } from '../../services/launch/launchApp';

interface Launch {
  /** Null until the first attempt has settled. */
  launchResult: LaunchResult | null;
  retryLaunch: () => void;
}

/** Opens the stored data on mount and closes it on unmount. */
export function useLaunch(dependencies: Dependencies): Launch {
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const launch = launchApp(dependencies);
    void launch.then((result) => {
      if (isCurrent) setLaunchResult(result);
    });
    return () => {
      isCurrent = false;
      launch
        .then((result) => (result.status === 'ready' ? closeApp(result.context) : undefined))
        .catch(dependencies.logError);
    };
  }, [dependencies, attemptIndex]);

  return { launchResult, retryLaunch: () => setAttemptIndex(attemptIndex + 1) };
}
