import type { ReactElement } from 'react';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { spacing } from '../../ui/theme/spacing';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { useOpenScan } from '../scan';

const SMALL_AVATAR_SIZE = 72;

export function TodayEmptyState(): ReactElement {
  const { openQuickAdd } = useQuickAdd();
  const openScan = useOpenScan();
  const isSmallScreen = useIsSmallScreen();
  const size = isSmallScreen ? 'small' : 'large';
  return (
    <EmptyState
      title="Nothing planned — add or scan a list."
      illustration={<UserAvatar expression="asleep" size={isSmallScreen ? SMALL_AVATAR_SIZE : undefined} />}
      style={{ paddingTop: isSmallScreen ? spacing.md : 2 * spacing.xxxl }}
      actions={
        <>
          <Button
            label="Add a task"
            icon="plus"
            size={size}
            variant="secondary"
            onPress={() => openQuickAdd()}
          />
          <Button label="Scan a list" icon="camera" size={size} onPress={() => openScan()} />
        </>
      }
    />
  );
}
