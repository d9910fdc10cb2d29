import { type ReactElement, useState } from 'react';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/primitives/Button';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { QueryFallback, useSession } from '../session';
import { UpcomingCalendar } from './UpcomingCalendar';
import { UpcomingList } from './UpcomingList';
import { useUpcomingPlan } from './useUpcomingPlan';

export function UpcomingScreen({ navigation }: RootScreenProps<'Upcoming'>): ReactElement {
  const today = useSession((state) => state.today);
  const { plan, isError } = useUpcomingPlan(today);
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
      {plan ? (
        <>
          <UpcomingCalendar plan={plan} selectedDate={selectedDate} onSelectDate={setRequestedDate} />
          {/* The key returns the list to its top, with the undated tasks collapsed. */}
          <UpcomingList key={selectedDate} plan={plan} selectedDate={selectedDate} />
        </>
      ) : (
        <QueryFallback isError={isError} />
      )}
    </Screen>
  );
}
