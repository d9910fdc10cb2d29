import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Area } from '../../domain/areas/Area';
import type { TaskListItem } from '../../domain/tasks/Task';
import { findExcerpt } from '../../domain/text/findExcerpt';
import { normalizeForSearch } from '../../domain/text/normalizeText';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { Typography } from '../../ui/primitives/Typography';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { buildTaskRowItems, GroupedTaskRow, type TaskRowItem } from '../tasks';

type SearchItem = TaskRowItem | { type: 'section'; key: string };

interface SearchResultListProps {
  query: string;
  tasks: readonly TaskListItem[];
  areas: readonly Area[];
  hasMore: boolean;
}

export function SearchResultList({ query, tasks, areas, hasMore }: SearchResultListProps): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + spacing.xxl;
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  const openTasks = tasks.filter((task) => task.status === 'open');
  const closedTasks = tasks.filter((task) => task.status !== 'open');
  const limitNote = (
    <Typography variant="caption" tone="secondary" align="center" style={styles.limitNote}>
      Showing the first {tasks.length}. Add a word to narrow them down.
    </Typography>
  );
  return (
    <FlashList
      ref={listRef}
      data={[...buildSection('Open', openTasks, areas), ...buildSection('Finished', closedTasks, areas)]}
      keyExtractor={(item) => item.key}
      drawDistance={layout.listDrawDistance}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'task' ? (
          <GroupedTaskRow item={item} showsArea notesExcerpt={findNotesExcerpt(item.task, query)} />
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

/** Returns the part of the notes that explains a match, or null when the title holds every word of `query`. */
function findNotesExcerpt({ title, notes }: TaskListItem, query: string): string | null {
  const terms = normalizeForSearch(query).split(' ');
  const termsOutsideTitle = terms.filter((term) => !normalizeForSearch(title).includes(term));
  return findExcerpt(notes ?? '', termsOutsideTitle);
}

function buildSection(label: string, tasks: readonly TaskListItem[], areas: readonly Area[]): SearchItem[] {
  return tasks.length === 0 ? [] : [{ type: 'section', key: label }, ...buildTaskRowItems(tasks, areas)];
}

const styles = StyleSheet.create({
  section: { marginHorizontal: spacing.gutter },
  limitNote: { padding: spacing.lg },
});
