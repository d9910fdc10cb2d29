import { type ReactElement, useState } from 'react';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { RootScreenProps } from '../../navigation/routes';
import { listUpcomingTasks } from '../../services/tasks/listUpcomingTasks';
import { Button } from '../../ui/primitives/Button';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { QueryFallback, useServiceQuery, useSession } from '../session';
import { useAreas } from '../tasks';
import { UpcomingList } from './UpcomingList';

export function UpcomingScreen({ navigation }: RootScreenProps<'Upcoming'>): ReactElement {
  const today = useSession((state) => state.today);
  const tasksQuery = useServiceQuery(['upcomingTasks', today], (context) =>
    listUpcomingTasks(context, today),
  );
  const areasQuery = useAreas();
  const [requestedDate, setRequestedDate] = useState<IsoDate>(today);
  const selectedDate = requestedDate > today ? requestedDate : today;

  return (
    <Screen>
      <ScreenHeader
        title="Upcoming"
        onBack={() => navigation.goBack()}
        trailing={
          selectedDate !== today && (
            <Button label="Today" variant="secondary" size="small" onPress={() => setRequestedDate(today)} />
          )
        }
      />
      {tasksQuery.data && areasQuery.data ? (
        <UpcomingList
          tasks={tasksQuery.data}
          areas={areasQuery.data}
          selectedDate={selectedDate}
          onSelectDate={setRequestedDate}
        />
      ) : (
        <QueryFallback isError={tasksQuery.isError || areasQuery.isError} />
      )}
    </Screen>
  );
}
