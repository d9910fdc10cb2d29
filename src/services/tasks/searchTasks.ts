import type { TaskListItem } from '../../domain/tasks/Task';
import { normalizeForSearch } from '../../domain/text/normalizeText';
import { getLengthError } from '../../domain/text/textLength';
import { selectMatchingTasks } from '../../repositories/tasks/taskListRepository';
import type { ServiceContext } from '../ServiceContext';

const MAX_QUERY_LENGTH = 200;
const MAX_RESULT_COUNT = 100;

export type SearchResult =
  | { status: 'blank' }
  | { status: 'invalid'; errorMessage: string }
  | { status: 'searched'; tasks: TaskListItem[]; hasMore: boolean };

/** Finds the tasks whose title or notes hold every word of `query`, ignoring case and accents. */
export async function searchTasks({ database }: ServiceContext, query: string): Promise<SearchResult> {
  const errorMessage = getLengthError(query, MAX_QUERY_LENGTH);
  if (errorMessage !== null) return { status: 'invalid', errorMessage };
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return { status: 'blank' };

  const terms = normalizedQuery.split(' ');
  const tasks = await database.runQuery((executor) =>
    selectMatchingTasks(executor, terms, MAX_RESULT_COUNT + 1),
  );
  return {
    status: 'searched',
    tasks: tasks.slice(0, MAX_RESULT_COUNT),
    hasMore: tasks.length > MAX_RESULT_COUNT,
  };
}
