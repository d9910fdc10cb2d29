import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLineError, getLineOutcome } from '../../domain/review/lineOutcome';
import type { ReviewLine } from '../../domain/review/Review';
import type { ExclusionReason } from '../../domain/scan/Checklist';
import { FieldError } from '../../ui/primitives/FieldError';
import { INPUT_PADDING } from './LineInput';
import { LineNote } from './LineNote';
import { MatchNote } from './MatchNote';
import { ScheduleChip } from './ScheduleChip';

const EXCLUSION_NOTES: Record<ExclusionReason, string> = {
  heading: 'Looks like a heading',
  noise: 'May not be a task',
};

function getNote({ exclusionReason, isExcluded, isDone, isTickedOnPaper }: ReviewLine): string | null {
  if (isExcluded && exclusionReason !== null) return EXCLUSION_NOTES[exclusionReason];
  return isDone && isTickedOnPaper ? 'Ticked on paper' : null;
}

/** What appears under a line's text: its error, its note or match, and its date suggestion. */
export function LineDetails({ line }: { line: ReviewLine }): ReactElement {
  const error = getLineError(line);
  const note = line.match ? null : getNote(line);
  return (
    <View style={styles.details}>
      {error !== null && <FieldError message={error} />}
      {note !== null && <LineNote>{note}</LineNote>}
      {line.match && <MatchNote line={line} match={line.match} />}
      {getLineOutcome(line) === 'create' && <ScheduleChip line={line} />}
    </View>
  );
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-start', marginTop: -INPUT_PADDING } });
