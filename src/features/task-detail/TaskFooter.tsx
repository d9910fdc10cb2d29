import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { formatShortDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { Task } from '../../domain/tasks/Task';
import { reopenTask } from '../../services/tasks/reopenTask';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { Button } from '../../ui/primitives/Button';
import { spacing } from '../../ui/theme/spacing';
import { useServiceAction, useSession } from '../session';
import { useCarryTask } from '../tasks';
import { SkipButton } from './SkipButton';

interface TaskFooterProps {
  task: Task;
  hasRepeatingAncestor: boolean;
}

/** The carry history, above Skip and Carry for an open task or Reopen for a closed one. */
export function TaskFooter({ task, hasRepeatingAncestor }: TaskFooterProps): ReactElement | null {
  const today = useSession((state) => state.today);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const carryAction = useCarryTask(task);
  const { runAction } = useServiceAction();
  const carryHistory = formatCarryHistory(task, today);
  const isClosed = task.status !== 'open';
  const canSkip = task.repeatRule !== null && !hasRepeatingAncestor;

  // The return key starts a new line in the notes, so the keyboard needs another way to close.
  if (isKeyboardVisible) {
    return (
      <ActionFooter>
        <Button label="Finish editing" variant="secondary" size="medium" onPress={() => Keyboard.dismiss()} />
      </ActionFooter>
    );
  }
  if (!carryAction && !isClosed && carryHistory === undefined) return null;
  return (
    <ActionFooter caption={carryHistory}>
      {carryAction && (
        <View style={styles.actions}>
          {canSkip && <SkipButton taskId={task.id} />}
          <Button
            {...carryAction}
            icon={canSkip ? undefined : 'corner-up-right'}
            variant="secondary"
            style={styles.carry}
          />
        </View>
      )}
      {isClosed && (
        <Button
          label="Reopen"
          icon="rotate-ccw"
          variant="secondary"
          onPress={() => runAction((context) => reopenTask(context, task.id))}
        />
      )}
    </ActionFooter>
  );
}

function formatCarryHistory({ carryCount, originalDueDate }: Task, today: IsoDate): string | undefined {
  if (carryCount === 0 || originalDueDate === null) return undefined;
  return `carried ${carryCount}×, first planned ${formatShortDate(originalDueDate, today)}`;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  carry: { flex: 1 },
});
