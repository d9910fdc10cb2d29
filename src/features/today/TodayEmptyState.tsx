import type { ReactElement } from 'react';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { useOpenScan } from '../scan';

export function TodayEmptyState(): ReactElement {
  const { openQuickAdd } = useQuickAdd();
  const openScan = useOpenScan();
  return (
    <EmptyState
      title="Nothing planned — add or scan a list."
      illustration={<UserAvatar expression="asleep" />}
      actions={
        <>
          <Button label="Add a task" icon="plus" variant="secondary" onPress={() => openQuickAdd()} />
          <Button label="Scan a list" icon="camera" onPress={() => openScan()} />
        </>
      }
    />
  );
}
