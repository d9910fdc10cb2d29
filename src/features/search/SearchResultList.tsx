import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Area } from '../../domain/areas/Area';
import type { TaskListItem } from '../../domain/tasks/Task';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { buildTaskRowItems, GroupedTaskRow, type TaskRowItem } from '../tasks';

type SearchItem = TaskRowItem | { type: 'section'; key: string };

interface SearchResultListProps {
  tasks: readonly TaskListItem[];
  areas: readonly Area[];
  hasMore: boolean;
}

export function SearchResultList({ tasks, areas, hasMore }: SearchResultListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const openTasks = tasks.filter((task) => task.status === 'open');
  const closedTasks = tasks.filter((task) => task.status !== 'open');
  const limitNote = (
    <Typography variant="caption" tone="secondary" align="center" style={styles.limitNote}>
      Showing the first {tasks.length}. Add a word to narrow them down.
    </Typography>
  );
  return (
    <FlashList
      data={[...buildSection('Open', openTasks, areas), ...buildSection('Finished', closedTasks, areas)]}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'task' ? (
          <GroupedTaskRow item={item} showsArea />
        ) : (
          <SectionLabel label={item.key} style={styles.section} />
        )
      }
      ListFooterComponent={hasMore ? limitNote : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function buildSection(label: string, tasks: readonly TaskListItem[], areas: readonly Area[]): SearchItem[] {
  return tasks.length === 0 ? [] : [{ type: 'section', key: label }, ...buildTaskRowItems(tasks, areas)];
}

const styles = StyleSheet.create({
  section: { marginHorizontal: spacing.gutter },
  limitNote: { padding: spacing.lg },
});
