import { isAreaActive } from '../../domain/areas/areaChanges';
import { addDaysToIsoDate } from '../../domain/dates/isoDate';
import { COMPLETED_MATCH_WINDOW_DAYS } from '../../domain/rescan/MatchCandidate';
import { createMatchIndex } from '../../domain/rescan/matchIndex';
import { createReviewLines } from '../../domain/review/createReviewLines';
import type { Review } from '../../domain/review/Review';
import type { Checklist } from '../../domain/scan/Checklist';
import { STORED_LAST_IMPORT_AREA_ID } from '../../repositories/storedValues';
import { selectMatchCandidates } from '../../repositories/tasks/matchCandidateRepository';
import { listAreas } from '../areas/areaQueries';
import { getPlannerTime } from '../getPlannerTime';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext } from '../ServiceContext';

/**
 * Matches `checklist` against the stored tasks. The target date is today. The target area is, in order of
 * preference: `preferredAreaId`, the area of the first match, the area of the last import, the first area.
 */
export async function createReview(
  context: ServiceContext,
  checklist: Checklist,
  preferredAreaId?: string,
): Promise<Review> {
  const { database, createUuid } = context;
  const time = getPlannerTime(context);
  const startDate = addDaysToIsoDate(time.today, -COMPLETED_MATCH_WINDOW_DAYS);
  const candidates = await database.runQuery((executor) => selectMatchCandidates(executor, startDate));
  const lineContext = { matchIndex: createMatchIndex(candidates), time, createUuid };
  const lines = createReviewLines(checklist.lines, lineContext);

  const activeAreaIds = (await listAreas(context)).filter(isAreaActive).map((area) => area.id);
  const matchedAreaId = lines.find((line) => line.match)?.match?.areaId;
  const lastAreaId = await readStoredValueOrDefault(context, STORED_LAST_IMPORT_AREA_ID);
  const areaId =
    activeAreaIds.find((id) => id === preferredAreaId) ??
    matchedAreaId ??
    activeAreaIds.find((id) => id === lastAreaId) ??
    activeAreaIds[0];
  if (areaId === undefined) throw new Error('createReview requires at least one active area');

  const { omittedLineCount } = checklist;
  return { id: createUuid(), lines, omittedLineCount, areaId, dueDate: time.today, lineContext };
}
