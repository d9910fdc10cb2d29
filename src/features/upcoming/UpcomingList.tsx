import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IsoDate } from '../../domain/dates/isoDate';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { UserAvatar } from '../avatar';
import { useQuickAdd } from '../quick-add';
import { buildDayItems, buildUndatedItems } from './buildUpcomingItems';
import { UpcomingListItem } from './UpcomingListItem';
import type { UpcomingPlan } from './useUpcomingPlan';

interface UpcomingListProps {
  plan: UpcomingPlan;
  selectedDate: IsoDate;
}

/** The tasks without a date, and the days from `selectedDate` onwards. */
export function UpcomingList({ plan, selectedDate }: UpcomingListProps): ReactElement {
  const { openQuickAdd } = useQuickAdd();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const [isUndatedExpanded, setIsUndatedExpanded] = useState(false);
  const dayItems = buildDayItems(plan, selectedDate);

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
      data={[...buildUndatedItems(plan, isUndatedExpanded), ...dayItems]}
      keyExtractor={(item) => item.key}
      drawDistance={layout.listDrawDistance}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <UpcomingListItem item={item} onUndatedExpandedChange={setIsUndatedExpanded} />
      )}
      ListFooterComponent={dayItems.length === 0 ? emptyState : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
