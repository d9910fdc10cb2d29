import type { ReactElement } from 'react';
import { LockedCalendarIllustration } from '../../ui/illustrations/spot/LockedCalendarIllustration';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { useRequirePro } from '../paywall';

export function HistoryLockedState(): ReactElement {
  const requirePro = useRequirePro();
  return (
    <EmptyState
      illustration={<LockedCalendarIllustration />}
      title="History comes with Pro"
      message="Every day’s score is still saved, ready for when you come back."
      actions={<Button label="Unlock your history" onPress={() => requirePro('history')} />}
    />
  );
}
