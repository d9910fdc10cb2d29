import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { searchTasks } from '../../services/tasks/searchTasks';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { LoadingState } from '../../ui/primitives/LoadingState';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { UserAvatar } from '../avatar';
import { QueryFallback, useServiceQuery } from '../session';
import { useAreas } from '../tasks';
import { SearchResultList } from './SearchResultList';

export function SearchResults({ query }: { query: string }): ReactElement {
  const searchQuery = useServiceQuery(['search', query], (context) => searchTasks(context, query));
  const areasQuery = useAreas();
  const result = searchQuery.data;

  if (!result || !areasQuery.data)
    return <QueryFallback isError={searchQuery.isError || areasQuery.isError} />;
  if (result.status === 'blank') {
    // The prompt is the previous query's result while the first search runs.
    if (searchQuery.isPlaceholderData) return <LoadingState />;
    return (
      <SearchMessage
        icon="search"
        title="Find any task"
        message="Search titles and notes in every area, finished tasks too."
      />
    );
  }
  if (result.status === 'invalid') {
    return <SearchMessage icon="alert-circle" title="Try a shorter search" message={result.errorMessage} />;
  }
  if (result.tasks.length === 0) {
    return (
      <SearchMessage
        illustration={<UserAvatar expression="puzzled" />}
        title="No tasks match"
        message="Try other words, or fewer of them."
      />
    );
  }
  return (
    <SearchResultList query={query} tasks={result.tasks} hasMore={result.hasMore} areas={areasQuery.data} />
  );
}

/** Stays at the top of the screen, clear of the keyboard. */
function SearchMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState {...props} style={styles.message} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 0 } });
