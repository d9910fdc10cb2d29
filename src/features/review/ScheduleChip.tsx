import type { ReactElement } from 'react';
import { acceptSuggestion, revertSuggestion } from '../../domain/review/lineEdits';
import type { ReviewLine } from '../../domain/review/Review';
import { Chip } from '../../ui/primitives/Chip';
import { useSession } from '../session';
import { formatSchedule } from './reviewLabels';
import { useReviewActions } from './reviewStore';

/** Offers the date and time written in a line. A second press returns them to the title. */
export function ScheduleChip({ line }: { line: ReviewLine }): ReactElement | null {
  const today = useSession((state) => state.today);
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);
  const { editLine } = useReviewActions();
  const suggestion = line.acceptedSuggestion ?? line.suggestion;
  if (suggestion === null) return null;

  const isAccepted = line.acceptedSuggestion !== null;
  const schedule = formatSchedule(suggestion, today, uses24HourClock);
  return (
    <Chip
      role="checkbox"
      label={schedule}
      aria-label={`Schedule ${suggestion.title} for ${schedule}`}
      icon={isAccepted ? 'check' : 'plus'}
      isSelected={isAccepted}
      onPress={() => editLine(line.id, isAccepted ? revertSuggestion : acceptSuggestion)}
    />
  );
}
