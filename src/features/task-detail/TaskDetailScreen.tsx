import { useEffect, useState, type ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { getTaskDetail } from '../../services/tasks/getTaskDetail';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { layout } from '../../ui/theme/layout';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { QueryFallback, useServiceQuery } from '../session';
import { useAreas } from '../tasks';
import { TaskForm } from './TaskForm';
import { TaskMenu } from './TaskMenu';

export function TaskDetailScreen({ navigation, route }: RootScreenProps<'TaskDetail'>): ReactElement {
  const { taskId } = route.params;
  const { data: detail, isError } = useServiceQuery(['taskDetail', taskId], (context) =>
    getTaskDetail(context, taskId),
  );
  const areasQuery = useAreas();
  const area = areasQuery.data?.find(({ id }) => id === detail?.task.areaId);
  const toastClearance = useTabBarClearance() + layout.controlHeight;
  const [isDeleted, setIsDeleted] = useState(false);

  // The form unmounts first, so leaving does not ask about the unsaved text of a deleted task.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function renderContent(): ReactElement {
    if (detail === null) {
      return (
        <EmptyState
          icon="trash-2"
          title="This task no longer exists"
          message="It was deleted, or replaced by a restored backup."
          actions={<Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />}
          style={{ paddingBottom: toastClearance }}
        />
      );
    }
    if (!detail || !area) return <QueryFallback isError={isError || areasQuery.isError} />;
    return <TaskForm key={detail.task.id} detail={detail} area={area} />;
  }

  return (
    <Screen>
      <ScreenHeader
        onBack={() => navigation.goBack()}
        trailing={detail && <TaskMenu node={detail} onDeleted={() => setIsDeleted(true)} />}
      />
      {!isDeleted && renderContent()}
    </Screen>
  );
}
