import type { ReactElement } from 'react';
import { Button } from '../../ui/primitives/Button';
import { useDraftRegistration, useServiceAction } from '../session';
import { RESTORE_FAILURE_MESSAGE, useRestoreFlow } from './useRestoreFlow';

/** For a new phone. A finished restore ends onboarding. */
export function RestoreFromExportButton(): ReactElement {
  const runRestoreFlow = useRestoreFlow();
  const { runAction, isPending } = useServiceAction();
  useDraftRegistration(isPending);

  return (
    <Button
      variant="text"
      label="Restore from an export"
      onPress={() => runAction(runRestoreFlow, { failureMessage: RESTORE_FAILURE_MESSAGE })}
    />
  );
}
