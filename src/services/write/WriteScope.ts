import type { PlannerTime } from '../../domain/dates/PlannerTime';
import type { SqlExecutor } from '../../platform/Database';

/** What an operation may use inside its transaction. */
export interface WriteScope extends PlannerTime {
  executor: SqlExecutor;
  isPro: boolean;
  createUuid: () => string;
}
