import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClockTime } from '../../domain/dates/dateLabels';
import type { RootNavigation } from '../../navigation/routes';
import { GroupedRow } from '../../ui/primitives/GroupedRow';
import { ListRow } from '../../ui/primitives/ListRow';
import { spacing } from '../../ui/theme/spacing';
import { useSession } from '../session';
import { openTaskDetail } from '../task-detail';
import type { ProjectionItem } from './buildUpcomingItems';

/** A later occurrence of a repeating task. It has no checkbox, and opens the current occurrence. */
export function ProjectionRow({ item }: { item: ProjectionItem }): ReactElement {
  const { task, isFirst, isLast } = item;
  const navigation = useNavigation<RootNavigation>();
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <ListRow
        label={task.title}
        maxLabelLineCount={2}
        subtitle={
          task.dueTime === null ? 'Repeats' : `Repeats at ${formatClockTime(task.dueTime, uses24HourClock)}`
        }
        icon="repeat"
        tone="secondary"
        hasChevron={false}
        onPress={() => openTaskDetail(navigation, task.id)}
      />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: spacing.gutter } });
