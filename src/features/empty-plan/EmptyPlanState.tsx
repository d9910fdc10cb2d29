import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { spacing } from '../../ui/theme/spacing';
import { useIsSmallScreen } from '../../ui/theme/useIsSmallScreen';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { useOpenScan } from '../scan';

const SMALL_AVATAR_SIZE = 72;

interface EmptyPlanStateProps extends Pick<ComponentProps<typeof UserAvatar>, 'expression'> {
  title: string;
  message?: string;
}

/** An empty task list that offers Quick Add and Scan, with the defaults of the focused screen. */
export function EmptyPlanState({ expression, ...texts }: EmptyPlanStateProps): ReactElement {
  const { openQuickAdd, getQuickAddDefaults } = useQuickAdd();
  const openScan = useOpenScan();
  const isSmallScreen = useIsSmallScreen();
  const size = isSmallScreen ? 'small' : 'large';
  return (
    <EmptyState
      {...texts}
      illustration={
        <UserAvatar expression={expression} size={isSmallScreen ? SMALL_AVATAR_SIZE : undefined} />
      }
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
          <Button
            label="Scan a list"
            icon="camera"
            size={size}
            onPress={() => openScan({ areaId: getQuickAddDefaults().areaId })}
          />
        </>
      }
    />
  );
}
