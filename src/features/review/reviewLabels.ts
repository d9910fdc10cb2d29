import type { Area } from '../../domain/areas/Area';
import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/quota/importQuota';
import type { MatchCandidate } from '../../domain/rescan/MatchCandidate';
import { getLineOutcome } from '../../domain/review/lineOutcome';
import type { ReviewLine } from '../../domain/review/Review';
import type { ScheduleSuggestion } from '../../domain/review/suggestSchedule';
import { formatCount } from '../../domain/text/formatCount';
import { normalizeForSearch } from '../../domain/text/normalizeText';
import type { ImportSummary } from '../../services/scan/importChecklist';

/** Quotes the task's title where it differs from the line, so that a wrong match is visible. */
export function formatMatchNote(line: ReviewLine, match: MatchCandidate, areaName: string): string {
  const hasEqualTitle = normalizeForSearch(match.title) === normalizeForSearch(line.title);
  if (getLineOutcome(line) === 'complete') {
    return `Completes ${hasEqualTitle ? 'the task' : `“${match.title}”`} in ${areaName}`;
  }
  const state = match.status === 'done' ? 'Already done' : 'Already';
  return `${state} in ${areaName}${hasEqualTitle ? '' : ` as “${match.title}”`}`;
}

/** Returns "Tomorrow", "15:00" or "Tomorrow, 15:00". */
export function formatSchedule(
  { dueDate, dueTime }: ScheduleSuggestion,
  today: IsoDate,
  uses24HourClock: boolean,
): string {
  return [dueDate && formatRelativeDate(dueDate, today), dueTime && formatClockTime(dueTime, uses24HourClock)]
    .filter(Boolean)
    .join(', ');
}

export function formatImportAction(createCount: number, completeCount: number): string {
  if (createCount === 0)
    return completeCount === 0 ? 'Import' : `Complete ${formatCount(completeCount, 'task')}`;
  const importLabel = `Import ${formatCount(createCount, 'task')}`;
  return completeCount === 0 ? importLabel : `${importLabel}, complete ${completeCount}`;
}

export function formatImportCost(remainingCount: number): string {
  if (remainingCount === 0) return 'No free imports left this month';
  if (remainingCount === 1) return 'Uses your last free import this month';
  if (remainingCount === FREE_IMPORTS_PER_MONTH)
    return `Uses 1 of your ${remainingCount} free imports this month`;
  return `Uses 1 of the ${remainingCount} free imports left this month`;
}

/** Returns "5 tasks added to Work. 2 tasks completed. 4 free imports left." without the parts that do not apply. */
export function formatImportSummary(
  { createdTasks, completedTasks, remainingCount }: ImportSummary,
  areas: readonly Area[],
): string {
  const areaNames = areas
    .filter(({ id }) => createdTasks.some((task) => task.areaId === id))
    .map(({ name }) => name);
  return [
    createdTasks.length > 0 &&
      `${formatCount(createdTasks.length, 'task')} added to ${areaNames.join(' and ')}.`,
    completedTasks.length > 0 && `${formatCount(completedTasks.length, 'task')} completed.`,
    remainingCount !== null && formatRemainingImports(remainingCount),
  ]
    .filter(Boolean)
    .join(' ');
}

function formatRemainingImports(remainingCount: number): string {
  return remainingCount === 0
    ? 'No free imports left this month.'
    : `${formatCount(remainingCount, 'free import')} left.`;
}
