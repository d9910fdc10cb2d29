import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Area } from '../../domain/areas/Area';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaskListItem } from '../../domain/tasks/Task';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { spacing } from '../../ui/theme/spacing';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { buildDayItems, buildUndatedItems, groupTasksByDate } from './buildUpcomingItems';
import { UpcomingCalendar } from './UpcomingCalendar';
import { UpcomingListItem } from './UpcomingListItem';

interface UpcomingListProps {
  tasks: readonly TaskListItem[];
  areas: readonly Area[];
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** The calendar, the tasks without a date, and the days from `selectedDate` onwards. */
export function UpcomingList({ tasks, areas, selectedDate, onSelectDate }: UpcomingListProps): ReactElement {
  const { openQuickAdd } = useQuickAdd();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const [isUndatedExpanded, setIsUndatedExpanded] = useState(false);
  const tasksByDate = groupTasksByDate(tasks);
  const dayItems = buildDayItems(tasksByDate, areas, selectedDate);

  const emptyState = (
    <EmptyState
      title="A clear trail ahead"
      message="Nothing is planned from this day on."
      illustration={<UserAvatar expression="happy" />}
      actions={
        <Button label="Add a task" icon="plus" onPress={() => openQuickAdd({ dueDate: selectedDate })} />
      }
    />
  );
  return (
    <FlashList
      data={[...buildUndatedItems(tasksByDate, areas, isUndatedExpanded), ...dayItems]}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <UpcomingListItem item={item} onUndatedExpandedChange={setIsUndatedExpanded} />
      )}
      ListHeaderComponent={
        <UpcomingCalendar tasksByDate={tasksByDate} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      }
      ListFooterComponent={dayItems.length === 0 ? emptyState : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
