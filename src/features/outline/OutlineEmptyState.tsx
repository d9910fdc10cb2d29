import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { spacing } from '../../ui/theme/spacing';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { useOpenScan } from '../scan';

interface OutlineEmptyStateProps {
  areaId: string;
  hasCompletedTasks: boolean;
}

export function OutlineEmptyState({ areaId, hasCompletedTasks }: OutlineEmptyStateProps): ReactElement {
  const { openQuickAdd } = useQuickAdd();
  const openScan = useOpenScan();
  return (
    <EmptyState
      title={hasCompletedTasks ? 'All done here' : 'No tasks here yet'}
      message={hasCompletedTasks ? 'Add whatever comes next.' : 'Add one, then break it into steps.'}
      illustration={<UserAvatar expression={hasCompletedTasks ? 'happy' : 'idle'} />}
      actions={
        <>
          <Button label="Add a task" icon="plus" onPress={() => openQuickAdd({ areaId })} />
          <Button
            label="Scan a list"
            icon="camera"
            variant="secondary"
            onPress={() => openScan({ areaId })}
          />
        </>
      }
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { paddingVertical: spacing.xxxl } });
